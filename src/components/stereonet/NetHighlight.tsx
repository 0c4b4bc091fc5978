import { G, Path } from 'react-native-svg';

import { computePole } from '@/src/domain/orientation/planeGeometry';
import type { Line } from '@/src/domain/orientation/types';
import { hasLine, hasPlane } from '@/src/domain/records/recordFields';
import type { MeasurementAngles } from '@/src/domain/records/types';
import type { LayerVisibility } from '@/src/domain/stereonet/createNetPlot';
import {
  createDotPath,
  createGreatCirclePath,
  createTrianglePath,
  NET_RADIUS,
} from '@/src/domain/stereonet/netPaths';
import { useTheme } from '@/src/hooks/useTheme';

import { NetFrame, type NetPlacement } from './NetFrame';

interface NetHighlightProps {
  angles: MeasurementAngles;
  layers: LayerVisibility;
  placement: NetPlacement;
}

export function NetHighlight({ angles, layers, placement }: NetHighlightProps) {
  const { palette } = useTheme();
  const unitsPerPoint = Math.round(NET_RADIUS / placement.radius);

  function renderSymbol(line: Line, createPath: typeof createDotPath) {
    return (
      <>
        <Path
          d={createDotPath(line, 11 * unitsPerPoint)}
          fill={palette.surface}
          stroke={palette.position}
          strokeWidth={2.5 * unitsPerPoint}
        />
        <Path d={createPath(line, 4 * unitsPerPoint)} fill={palette.position} />
      </>
    );
  }

  return (
    <NetFrame {...placement}>
      <G testID="net-highlight">
        {layers.planes && hasPlane(angles) && (
          <Path
            d={createGreatCirclePath(angles)}
            fill="none"
            stroke={palette.position}
            strokeWidth={3.5 * unitsPerPoint}
            strokeLinecap="round"
          />
        )}
        {layers.poles && hasPlane(angles) && renderSymbol(computePole(angles), createDotPath)}
        {layers.lines && hasLine(angles) && renderSymbol(angles, createTrianglePath)}
      </G>
    </NetFrame>
  );
}
