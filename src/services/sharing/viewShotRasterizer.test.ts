import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { viewShotRasterizer } from './viewShotRasterizer';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it('requests 2048 px in points on iOS and in pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(2);
  const size = Platform.select({ ios: 1024, android: 2048 });

  await viewShotRasterizer.capturePng({}, 2048);

  expect(jest.mocked(captureRef).mock.lastCall?.[1]).toMatchObject({
    width: size,
    height: size,
    useRenderInContext: true,
  });
});
