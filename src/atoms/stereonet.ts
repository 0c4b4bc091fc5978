import { atom } from 'jotai';

import type { LayerVisibility } from '@/src/domain/stereonet/createNetPlot';

export const layerVisibilityAtom = atom<LayerVisibility>({
  planes: true,
  poles: true,
  lines: true,
});
