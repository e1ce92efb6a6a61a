import type { OrderAlertAdapter } from '@/adapters/orderAlert';

export function createFakeOrderAlert() {
  const alert = {
    isRinging: false,
    isScreenAwake: false,
    startRinging() {
      alert.isRinging = true;
      return () => void (alert.isRinging = false);
    },
    keepScreenAwake() {
      alert.isScreenAwake = true;
      return () => void (alert.isScreenAwake = false);
    },
  };
  return alert satisfies OrderAlertAdapter;
}
