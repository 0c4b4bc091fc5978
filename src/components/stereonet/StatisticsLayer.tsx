import { G, Path } from 'react-native-svg';

import { computePlaneFromPole } from '@/src/domain/orientation/planeGeometry';
import type { NetStatistics } from '@/src/domain/statistics/netStatistics';
import { createGreatCirclePath } from '@/src/domain/stereonet/netPaths';
import { useTheme } from '@/src/hooks/useTheme';

import { STATISTIC_SYMBOLS } from './statisticSymbols';

const SYMBOL_RADIUS = 340;

interface StatisticsLayerProps {
  statistics: NetStatistics;
  lineWidth: number;
}

export function StatisticsLayer({ statistics, lineWidth }: StatisticsLayerProps) {
  const { palette } = useTheme();
  const { meanPole, foldAxis } = statistics;

  function renderSymbol(name: keyof NetStatistics) {
    const { value } = statistics[name];
    const { createPath, color } = STATISTIC_SYMBOLS[name];
    return (
      value && (
        <Path
          testID={`net-${name}`}
          d={createPath(value, SYMBOL_RADIUS)}
          fill={palette.surface}
          stroke={palette[color]}
        />
      )
    );
  }

  return (
    <G fill="none" strokeWidth={lineWidth * 2.2} strokeLinejoin="round">
      {meanPole.value && (
        <Path
          d={createGreatCirclePath(computePlaneFromPole(meanPole.value))}
          stroke={palette.primary}
          strokeWidth={lineWidth * 4}
        />
      )}
      {foldAxis.value && (
        <Path
          d={createGreatCirclePath(computePlaneFromPole(foldAxis.value))}
          stroke={palette.text}
          strokeWidth={lineWidth * 1.6}
          strokeDasharray={[lineWidth * 7, lineWidth * 5]}
        />
      )}
      {renderSymbol('meanPole')}
      {renderSymbol('foldAxis')}
      {renderSymbol('meanLine')}
    </G>
  );
}
