import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { silenceConsole } from '@/test/helpers/silenceConsole';

import { createExpoCaptureSound } from './createExpoCaptureSound';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

silenceConsole('warn');

it('follows silent mode and does not interrupt other audio', () => {
  createExpoCaptureSound();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});

it('rewinds before it plays', async () => {
  const calls: string[] = [];
  jest.mocked(createAudioPlayer).mockReturnValue({
    pause: () => calls.push('pause'),
    seekTo: async (seconds: number) => calls.push(`seekTo ${seconds}`),
    play: () => calls.push('play'),
  });

  await createExpoCaptureSound().play();

  expect(calls).toEqual(['pause', 'seekTo 0', 'play']);
});

it('resolves silently when the file fails to load', async () => {
  jest.mocked(createAudioPlayer).mockImplementation(() => {
    throw new Error('Simulated load failure');
  });

  await expect(createExpoCaptureSound().play()).resolves.toBeUndefined();
});
