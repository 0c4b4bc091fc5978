import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { CaptureSound } from './CaptureSound';

async function loadPlayer(): Promise<AudioPlayer | null> {
  try {
    // playsInSilentMode defaults to true on Android.
    await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
    return createAudioPlayer(require('@/assets/capture.wav'), { keepAudioSessionActive: true });
  } catch (error) {
    console.warn('Failed to load the capture sound', error);
    return null;
  }
}

export function createExpoCaptureSound(): CaptureSound {
  const pendingPlayer = loadPlayer();

  return {
    async play() {
      const player = await pendingPlayer;
      if (!player) return;
      player.pause();
      await player.seekTo(0);
      player.play();
    },
  };
}
