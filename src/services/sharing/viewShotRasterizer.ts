import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewRasterizer } from './ViewRasterizer';

export const viewShotRasterizer: ViewRasterizer = {
  capturePng(view, sizePx) {
    // react-native-view-shot takes points on iOS and pixels on Android.
    const size = Platform.OS === 'ios' ? sizePx / PixelRatio.get() : sizePx;

    return captureRef(view, {
      format: 'png',
      result: 'base64',
      width: size,
      height: size,
      // The default method on iOS fails for a view that is covered or larger than the screen.
      useRenderInContext: true,
    });
  },
};
