import { useEffect, useState } from 'react';

import type { Size } from '@/src/domain/drawing/points';
import type { MapCamera } from '@/src/domain/map/camera';
import { listVisibleTiles } from '@/src/domain/map/tiles';
import { createTileCache } from '@/src/services/tiles/createTileCache';
import { createTileLoader, type TileLayer } from '@/src/services/tiles/createTileLoader';

import { useIsScreenActive } from '../useIsScreenActive';
import { useServices } from '../useServices';

export function useTileLayer(camera: MapCamera, viewport: Size): TileLayer {
  const { tileSource, tileStore } = useServices();
  const isActive = useIsScreenActive();
  const [layer, setLayer] = useState<TileLayer>({
    images: [],
    downloadCount: 0,
    hasFailure: false,
  });
  const [loader] = useState(() =>
    createTileLoader(createTileCache(tileSource, tileStore), setLayer),
  );

  useEffect(() => {
    loader.setVisibleTiles(isActive ? listVisibleTiles(camera, viewport) : []);
  }, [camera, isActive, loader, viewport]);

  useEffect(() => () => loader.setVisibleTiles([]), [loader]);

  return layer;
}
