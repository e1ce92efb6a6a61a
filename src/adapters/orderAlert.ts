import { createAudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

import { applyAudioMode } from './audioMode';
import { keepScreenAwake } from './keepScreenAwake';

type Stop = () => void;

export interface OrderAlertAdapter {
  /** Repeats a chime and a vibration until the result is called. */
  startRinging(): Stop;
  /** Keeps the screen on until the result is called. */
  keepScreenAwake(): Stop;
}

/** The length of the chime, including its trailing silence. */
const RING_INTERVAL_MS = 3000;
const VIBRATION_DURATION_MS = 800;

// If the audio mode is refused, the chime still plays unless the phone is silenced.
function ignoreFailure(): void {}

export const nativeOrderAlert: OrderAlertAdapter = {
  startRinging() {
    const player = createAudioPlayer(require('../../assets/new-order.wav'), {
      // By default iOS deactivates the audio session on pause(), which ends a recording too.
      keepAudioSessionActive: true,
    });
    let isStopped = false;
    player.loop = true;

    function ringOnce(): void {
      if (isStopped) return;
      Vibration.vibrate(VIBRATION_DURATION_MS);
      // The system pauses the loop when another app takes the audio focus, and may not resume it.
      if (!player.playing) player.play();
    }

    void applyAudioMode().catch(ignoreFailure).then(ringOnce);
    const timer = setInterval(ringOnce, RING_INTERVAL_MS);

    return () => {
      isStopped = true;
      clearInterval(timer);
      Vibration.cancel();
      player.pause();
      player.release();
    };
  },

  keepScreenAwake: () => keepScreenAwake('merchant-console'),
};
