import type { ReactNode } from 'react';

import type { Coordinates } from '@/src/domain/coordinates/types';
import type { Size } from '@/src/domain/drawing/points';
import type { MapCamera } from '@/src/domain/map/camera';

import type { TileLayer } from './createTileLoader';

export interface MapMarker extends Coordinates {
  /** Changes whenever `content` looks different, because Android draws a marker only once. */
  key: string;
  accessibilityLabel: string;
  /** Half of the side of `content`, a square that is centred on the position. */
  radius: number;
  content: ReactNode;
  /** A marker without it lies below the others. */
  onPress?(): void;
}

export interface MapCircle extends Coordinates {
  radiusM: number;
  color: string;
}

/** The props of the view that the map draws on. */
export interface MapSurfaceProps {
  size: Size;
  /** The surface starts here, and moves whenever this is a new object. */
  requestedCamera: MapCamera;
  tileLayer: TileLayer;
  markers: MapMarker[];
  accuracyCircle: MapCircle | null;
  onCameraChange(camera: MapCamera): void;
  onBackgroundPress(): void;
}
