import { useEffect, useState } from 'react';

/** Counts down to a deadline rather than by ticks, because timers stop in the background. */
export function useCountdown() {
  const [deadline, setDeadline] = useState(0);
  const [now, setNow] = useState(0);
  const remainingSeconds = Math.max(0, Math.ceil((deadline - now) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning, deadline]);

  function startCountdown(seconds: number): void {
    const startTime = Date.now();
    setNow(startTime);
    setDeadline(startTime + seconds * 1000);
  }

  return { remainingSeconds, startCountdown };
}
