import range from 'lodash/range';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import { getPolarPoint } from '@/src/domain/drawing/points';
import { createRadialLinesPath } from '@/src/domain/drawing/svgPath';
import type { MeasurementKind } from '@/src/domain/records/types';
import { useTheme } from '@/src/hooks/useTheme';

import { CenteredLayer } from '../ui/CenteredLayer';
import { CenteredSvg } from '../ui/CenteredSvg';
import { SvgLabel } from '../ui/SvgLabel';
import type { DialPartProps } from './DialCard';

interface TiltArcProps extends DialPartProps {
  /** Screen angle of 0° on the scale, which runs counterclockwise through a quarter turn. */
  startAngleDeg: number;
  kind: MeasurementKind;
}

/** The clinometer. Dip is a bar and plunge a dot; in Line mode the bar shows the plunge. */
export function TiltArc({ pose, radius, startAngleDeg, kind }: TiltArcProps) {
  const { palette } = useTheme();
  const thickness = Math.max(6, radius * 0.05);
  const fontSize = Math.max(10.5, radius * 0.07);
  const labelRadius = radius + 2 * thickness + fontSize;
  const layerRadius = labelRadius + fontSize;
  // Drawn from the bottom to the right of the centre, then rotated to startAngleDeg.
  const arcProps = {
    d: `M0 ${radius}A${radius} ${radius} 0 0 0 ${radius} 0`,
    fill: 'none',
    strokeWidth: thickness,
    strokeLinecap: 'round',
  } as const;
  const barColor = kind === 'line' ? palette.line : palette.primary;

  const barStyle = useAnimatedStyle(() => {
    const { dipDeg, signedPlungeDeg } = pose.get();
    const inclinationDeg = kind === 'line' ? Math.abs(signedPlungeDeg) : dipDeg;
    return { transform: [{ rotate: `${90 - inclinationDeg}deg` }] };
  });
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-Math.abs(pose.get().signedPlungeDeg)}deg` }, { translateY: radius }],
  }));

  return (
    <CenteredLayer radius={layerRadius}>
      <CenteredSvg radius={layerRadius}>
        {[0, 30, 60, 90].map((angleDeg) => (
          <SvgLabel
            key={angleDeg}
            {...getPolarPoint(startAngleDeg - angleDeg, labelRadius)}
            text={`${angleDeg}°`}
            fontSize={fontSize}
            color={palette.secondary}
          />
        ))}
      </CenteredSvg>
      <CenteredLayer
        radius={layerRadius}
        style={{ transform: [{ rotate: `${startAngleDeg - 180}deg` }] }}
      >
        <CenteredSvg radius={layerRadius}>
          <Path {...arcProps} stroke={palette.border} />
          <Path
            d={createRadialLinesPath(
              range(90, 181, 10),
              radius + thickness,
              radius + 1.6 * thickness,
            )}
            stroke={palette.secondary}
          />
          <Circle cy={radius} r={thickness / 2} fill={barColor} />
        </CenteredSvg>
        {/* The bar is a full quarter arc that rotates into this clipping quadrant. */}
        <View className="absolute bottom-0 right-0 h-1/2 w-1/2 overflow-hidden">
          <Animated.View
            style={[
              { position: 'absolute', right: 0, bottom: 0, width: '200%', height: '200%' },
              barStyle,
            ]}
          >
            <CenteredSvg radius={layerRadius}>
              <Path {...arcProps} stroke={barColor} />
            </CenteredSvg>
          </Animated.View>
        </View>
        {kind !== 'plane' && (
          <CenteredLayer radius={thickness} style={dotStyle}>
            <CenteredSvg radius={thickness}>
              <Circle
                r={thickness - 1}
                fill={palette.line}
                stroke={palette.background}
                strokeWidth={2}
              />
            </CenteredSvg>
          </CenteredLayer>
        )}
      </CenteredLayer>
    </CenteredLayer>
  );
}
