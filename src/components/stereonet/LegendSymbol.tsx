import { Path } from 'react-native-svg';

import type { NetStatistics } from '@/src/domain/statistics/netStatistics';
import type { LayerName } from '@/src/domain/stereonet/createNetPlot';
import { createDotPath, createTrianglePath } from '@/src/domain/stereonet/netPaths';
import { useTheme } from '@/src/hooks/useTheme';

import { STATISTIC_SYMBOLS } from './statisticSymbols';

export const LEGEND_SYMBOL_RADIUS = 9;

export const LAYERS: { name: LayerName; label: string }[] = [
  { name: 'planes', label: 'Planes' },
  { name: 'poles', label: 'Poles' },
  { name: 'lines', label: 'Lines' },
];

/** A vertical line projects to the origin. */
const ORIGIN = { trend: 0, plunge: 90 };

export interface LegendSymbolProps {
  name: LayerName | keyof NetStatistics;
}

/** An SVG element within LEGEND_SYMBOL_RADIUS of the origin. */
export function LegendSymbol({ name }: LegendSymbolProps) {
  const { palette } = useTheme();

  if (name === 'planes') {
    return (
      <Path
        d="M-6 6Q-5-5 6-6"
        fill="none"
        stroke={palette.primary}
        strokeWidth={2}
        strokeLinecap="round"
      />
    );
  }
  if (name === 'poles') return <Path d={createDotPath(ORIGIN, 4)} fill={palette.text} />;
  if (name === 'lines') return <Path d={createTrianglePath(ORIGIN, 4)} fill={palette.line} />;

  const { createPath, color } = STATISTIC_SYMBOLS[name];
  return (
    <Path
      d={createPath(ORIGIN, 5)}
      fill="none"
      stroke={palette[color]}
      strokeWidth={1.8}
      strokeLinejoin="round"
    />
  );
}
