import range from 'lodash/range';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createPolylinePath } from '@/src/domain/drawing/svgPath';
import {
  formatAzimuth,
  formatSignedNumber,
  getCompassPoint,
} from '@/src/domain/format/formatAngles';
import { useTheme } from '@/src/hooks/useTheme';

import { SvgLabel } from '../ui/SvgLabel';

/** A whole scale in one SVG would exceed Android's largest bitmap. */
export const SEGMENT_SPAN_DEG = 30;
const TICK_STEP_DEG = 2;
const LABEL_STEP_DEG = 10;

interface ScaleSegmentProps {
  axis: 'horizontal' | 'vertical';
  startDeg: number;
  pointsPerDeg: number;
  fontSize: number;
}

function formatScaleLabel(axis: ScaleSegmentProps['axis'], angleDeg: number): string {
  if (axis === 'vertical') return formatSignedNumber(angleDeg, 0);
  return angleDeg % 90 === 0 ? getCompassPoint(angleDeg).abbreviation : formatAzimuth(angleDeg);
}

/** A part of a reticle scale. Angle 0 is at the centre of the parent view. */
export function ScaleSegment({ axis, startDeg, pointsPerDeg, fontSize }: ScaleSegmentProps) {
  const { palette } = useTheme();
  const isVertical = axis === 'vertical';

  const margin = 4 * fontSize;
  const tickAnglesDeg = range(startDeg, startDeg + SEGMENT_SPAN_DEG, TICK_STEP_DEG).filter(
    (angleDeg) => !isVertical || angleDeg <= 90,
  );

  function getScalePoint(angleDeg: number, sideOffset: number) {
    const offset = angleDeg * pointsPerDeg;
    return isVertical ? { x: sideOffset, y: -offset } : { x: offset, y: sideOffset };
  }

  function createTickPath(angleDeg: number): string {
    const halfLength = fontSize * (angleDeg % LABEL_STEP_DEG === 0 ? 0.65 : 0.28);
    return createPolylinePath([-halfLength, halfLength].map((end) => getScalePoint(angleDeg, end)));
  }

  const start = getScalePoint(startDeg, 0);
  const end = getScalePoint(startDeg + SEGMENT_SPAN_DEG, 0);
  const left = start.x - margin;
  const top = end.y - margin;
  const width = end.x - start.x + 2 * margin;
  const height = start.y - end.y + 2 * margin;

  return (
    <View
      className="absolute left-1/2 top-1/2"
      style={{ marginLeft: left, marginTop: top, width, height }}
    >
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        <Path
          d={tickAnglesDeg.map(createTickPath).join('')}
          stroke={palette.text}
          strokeWidth={1.2}
        />
        {tickAnglesDeg
          .filter((angleDeg) => angleDeg % LABEL_STEP_DEG === 0)
          .map((angleDeg) => (
            <SvgLabel
              key={angleDeg}
              {...getScalePoint(angleDeg, fontSize * (isVertical ? 2.4 : 1.6))}
              text={formatScaleLabel(axis, angleDeg)}
              fontSize={fontSize}
              color={palette.secondary}
            />
          ))}
      </Svg>
    </View>
  );
}
