type Stop = () => void;

export interface OrderAlertAdapter {
  /** Repeats a chime and a vibration until the result is called. */
  startRinging(): Stop;
  /** Keeps the screen on until the result is called. */
  keepScreenAwake(): Stop;
}
