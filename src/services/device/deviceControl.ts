import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Vibration } from 'react-native';

import { reportError } from '../crashReports';
import type { DeviceControlService } from '../types';

const VIBRATION_PATTERN_MS = [0, 600, 400];

/** The manifest allows rotation for the camera player, and only iOS has an initial orientation. */
export function lockPortraitOrientation(): void {
  lockAsync(OrientationLock.PORTRAIT_UP).catch(reportError);
}

export const deviceControl: DeviceControlService = {
  keepScreenAwake() {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(reportError);
    return () => void deactivateKeepAwake(tag).catch(reportError);
  },

  allowRotation() {
    lockAsync(OrientationLock.DEFAULT).catch(reportError);
    return lockPortraitOrientation;
  },

  startSiren() {
    let isStopped = false;
    const player = createAudioPlayer(require('@assets/siren.wav'));
    player.loop = true;
    // On iOS, `play` throws if it cannot activate the audio session, as during a phone call.
    setAudioModeAsync({ playsInSilentMode: true })
      .then(() => !isStopped && player.play())
      .catch(reportError);
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => {
      isStopped = true;
      Vibration.cancel();
      player.pause();
      // `remove` only unregisters the player; `release` frees it and its media session.
      player.remove();
      player.release();
    };
  },
};
