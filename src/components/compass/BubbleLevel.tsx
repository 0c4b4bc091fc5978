import { useAnimatedStyle } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { useTheme } from '@/src/hooks/useTheme';

import { CenteredLayer } from '../ui/CenteredLayer';
import { CenteredSvg } from '../ui/CenteredSvg';
import type { DialPartProps } from './DialCard';

/** A circular level whose bubble moves up-dip. */
export function BubbleLevel({ pose, radius }: DialPartProps) {
  const { palette } = useTheme();
  const bubbleRadius = radius * 0.14;

  const bubbleStyle = useAnimatedStyle(() => {
    const { dipDeg, downDipScreenAngleDeg } = pose.get();
    // The square root makes the bubble most sensitive near level.
    const offset = radius * 0.8 * Math.sqrt(dipDeg / 90);
    return { transform: [{ rotate: `${downDipScreenAngleDeg}deg` }, { translateY: offset }] };
  });

  return (
    <CenteredLayer radius={radius}>
      <CenteredSvg radius={radius}>
        <Circle r={radius - 0.5} fill={palette.background} fillOpacity={0.6} />
        {[1, 0.55, 0.2].map((ratio) => (
          <Circle key={ratio} r={radius * ratio - 0.5} fill="none" stroke={palette.border} />
        ))}
      </CenteredSvg>
      <CenteredLayer radius={bubbleRadius} style={bubbleStyle}>
        <CenteredSvg radius={bubbleRadius}>
          <Circle
            r={bubbleRadius * 0.88}
            fill={palette.surface}
            stroke={palette.text}
            strokeWidth={bubbleRadius * 0.15}
          />
        </CenteredSvg>
      </CenteredLayer>
    </CenteredLayer>
  );
}
