import type { View } from 'react-native';

export interface ViewRasterizer {
  /** Returns a base64 PNG, sizePx square, of a view that is `sizePx / PixelRatio.get()` points. */
  capturePng(view: View, sizePx: number): Promise<string>;
}
