import { memo } from 'react';

import { NET_RADIUS } from '@/src/domain/stereonet/netPaths';
import type { NetFigure } from '@/src/hooks/stereonet/useNetFigure';
import { useTheme } from '@/src/hooks/useTheme';

import { SvgLabel } from '../ui/SvgLabel';
import { NetFrame, type NetPlacement } from './NetFrame';
import { NetLayers } from './NetLayers';
import { StatisticsLayer } from './StatisticsLayer';

/** The drawing's extent as multiples of the radius: ticks on all sides, and "N" above. */
const SIDE_EXTENT = 1.06;
const TOP_EXTENT = 1.17;

/** Returns the largest net that fits a box whose top edge is at `top`. */
export function fitNet(width: number, height: number, top = 0): NetPlacement {
  const radius = Math.min(width / (2 * SIDE_EXTENT), height / (TOP_EXTENT + SIDE_EXTENT));
  return { x: width / 2, y: top + (height + (TOP_EXTENT - SIDE_EXTENT) * radius) / 2, radius };
}

interface NetDrawingProps extends NetPlacement, Omit<NetFigure, 'captionLines'> {
  /** The width of a thin line, in the units of the parent SVG. */
  lineWidth: number;
}

/** The net's SVG elements, for the screen and for the exported image. */
export const NetDrawing = memo(function NetDrawing({
  plot,
  layers,
  statistics,
  lineWidth,
  ...placement
}: NetDrawingProps) {
  const { palette } = useTheme();
  const { x, y, radius } = placement;
  const netLineWidth = (lineWidth * NET_RADIUS) / radius;

  return (
    <>
      <SvgLabel
        x={x}
        y={y - radius * 1.11}
        text="N"
        fontSize={Math.max(13, radius * 0.075)}
        weight="bold"
        color={palette.text}
      />
      <NetFrame {...placement}>
        <NetLayers plot={plot} layers={layers} lineWidth={netLineWidth} />
        {statistics && <StatisticsLayer statistics={statistics} lineWidth={netLineWidth} />}
      </NetFrame>
    </>
  );
});
