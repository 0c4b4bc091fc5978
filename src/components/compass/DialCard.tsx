import range from 'lodash/range';
import { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import type { DialPose } from '@/src/domain/capture/instrumentPose';
import { getPolarPoint } from '@/src/domain/drawing/points';
import { createRadialLinesPath } from '@/src/domain/drawing/svgPath';
import { getCompassPoint } from '@/src/domain/format/formatAngles';
import { useTheme } from '@/src/hooks/useTheme';

import { CenteredLayer } from '../ui/CenteredLayer';
import { CenteredSvg } from '../ui/CenteredSvg';
import { SvgLabel } from '../ui/SvgLabel';

/** Below this radius the card has no room for numbers or 2° ticks. */
const MIN_DETAILED_RADIUS = 96;

export interface DialPartProps {
  pose: SharedValue<DialPose>;
  radius: number;
}

/** A label that travels with the card and stays upright. */
function CardLabel({ pose, radius, azimuthDeg }: DialPartProps & { azimuthDeg: number }) {
  const { palette } = useTheme();
  const { x, y } = getPolarPoint(azimuthDeg, radius * 0.755);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x }, { translateY: y }, { rotate: `${pose.get().azimuthDeg}deg` }],
  }));
  const labelRadius = radius * 0.16;

  return (
    <CenteredLayer radius={labelRadius} style={style}>
      <CenteredSvg radius={labelRadius}>
        {azimuthDeg % 90 === 0 ? (
          <SvgLabel
            x={0}
            y={0}
            text={getCompassPoint(azimuthDeg).abbreviation}
            fontSize={Math.max(13, radius * 0.14)}
            weight="bold"
            color={azimuthDeg === 0 ? palette.danger : palette.text}
          />
        ) : (
          <SvgLabel
            x={0}
            y={0}
            text={String(azimuthDeg)}
            fontSize={Math.max(10.5, radius * 0.082)}
            color={palette.secondary}
          />
        )}
      </CenteredSvg>
    </CenteredLayer>
  );
}

/** The graduated card, which rotates under the fixed index. */
export function DialCard({ pose, radius }: DialPartProps) {
  const { palette } = useTheme();
  const style = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-pose.get().azimuthDeg}deg` }],
  }));
  const isDetailed = radius >= MIN_DETAILED_RADIUS;

  function createTicksPath(stepDeg: number, innerRatio: number): string {
    return createRadialLinesPath(range(0, 360, stepDeg), radius * innerRatio, radius * 0.965);
  }

  return (
    <CenteredLayer radius={radius} style={style} testID="dial-card">
      <CenteredSvg radius={radius}>
        <Circle r={radius - 0.5} fill={palette.surface} stroke={palette.border} />
        {isDetailed && (
          <Path d={createTicksPath(2, 0.93)} stroke={palette.secondary} strokeWidth={0.8} />
        )}
        <Path d={createTicksPath(10, 0.9)} stroke={palette.secondary} strokeWidth={1.3} />
        <Path d={createTicksPath(30, 0.875)} stroke={palette.text} strokeWidth={radius / 56} />
      </CenteredSvg>
      {range(0, 360, isDetailed ? 30 : 90).map((azimuthDeg) => (
        <CardLabel key={azimuthDeg} pose={pose} radius={radius} azimuthDeg={azimuthDeg} />
      ))}
    </CenteredLayer>
  );
}
