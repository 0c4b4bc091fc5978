import type { PropsWithChildren } from 'react';
import { G } from 'react-native-svg';

import type { Point } from '@/src/domain/drawing/points';
import { NET_RADIUS } from '@/src/domain/stereonet/netPaths';

/** The net's centre and radius in the parent SVG. */
export interface NetPlacement extends Point {
  radius: number;
}

/** Maps net units into the parent SVG. */
export function NetFrame({ x, y, radius, children }: PropsWithChildren<NetPlacement>) {
  return <G transform={`translate(${x} ${y}) scale(${radius / NET_RADIUS})`}>{children}</G>;
}
