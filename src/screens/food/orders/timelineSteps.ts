import type { Order } from '@/lib/api/orders';

const STATUSES_BY_MODE = {
  delivery: ['pending', 'accepted', 'ready', 'delivering', 'completed'],
  pickup: ['pending', 'accepted', 'ready', 'completed'],
} as const;

export type TimelineStep = {
  status: Order['status'];
  time: string | undefined;
  state: 'done' | 'current' | 'upcoming' | 'cancelled';
};

/** A cancelled order shows only the steps that it reached, followed by the cancellation. */
export function listTimelineSteps({
  mode,
  status: currentStatus,
  statusTimes,
}: Pick<Order, 'mode' | 'status' | 'statusTimes'>): TimelineStep[] {
  const steps = STATUSES_BY_MODE[mode].map((status): TimelineStep => {
    const time = statusTimes[status];
    if (time === undefined) return { status, time, state: 'upcoming' };
    return {
      status,
      time,
      state: status === currentStatus && status !== 'completed' ? 'current' : 'done',
    };
  });
  if (currentStatus !== 'cancelled') return steps;
  return [
    ...steps.filter((step) => step.state === 'done'),
    { status: 'cancelled', time: statusTimes.cancelled, state: 'cancelled' },
  ];
}
