import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';

import type { OrderAlertAdapter } from './orderAlert';

const KEEP_AWAKE_TAG = 'merchant-console';
/** The length of the chime, including its trailing silence. */
const VIBRATION_INTERVAL_MS = 3000;
const VIBRATION_DURATION_MS = 800;

// Each capability is optional: the queue stays usable if the audio session or the wake lock is refused.
function ignoreFailure(): void {}

function vibrateOnce(): void {
  Vibration.vibrate(VIBRATION_DURATION_MS);
}

export const nativeOrderAlert: OrderAlertAdapter = {
  startRinging() {
    const player = createAudioPlayer(require('../../assets/new-order.wav'));
    let isStopped = false;
    player.loop = true;
    // Without this mode an iPhone's silent switch mutes the chime.
    void setAudioModeAsync({ playsInSilentMode: true })
      .catch(ignoreFailure)
      .then(() => {
        if (!isStopped) player.play();
      });
    vibrateOnce();
    const vibrationTimer = setInterval(vibrateOnce, VIBRATION_INTERVAL_MS);

    return () => {
      isStopped = true;
      clearInterval(vibrationTimer);
      Vibration.cancel();
      player.pause();
      player.release();
    };
  },

  keepScreenAwake() {
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreFailure);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreFailure);
  },
};
