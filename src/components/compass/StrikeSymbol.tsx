import { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useTheme } from '@/src/hooks/useTheme';

import { CenteredLayer } from '../ui/CenteredLayer';
import { CenteredSvg } from '../ui/CenteredSvg';
import type { DialPartProps } from './DialCard';

interface StrikeSymbolProps extends DialPartProps {
  opacity: number;
}

/** The true horizontal in the plane of the screen, with a tick that points down-dip. */
export function StrikeSymbol({ pose, radius, opacity }: StrikeSymbolProps) {
  const { palette } = useTheme();

  const style = useAnimatedStyle(() => {
    const { dipDeg, downDipScreenAngleDeg } = pose.get();
    return {
      // The strike of a horizontal plane is noise, so the symbol fades out from 1.5° to 0.5°.
      opacity: opacity * Math.min(1, Math.max(0, dipDeg - 0.5)),
      transform: [{ rotate: `${downDipScreenAngleDeg}deg` }],
    };
  });

  return (
    <CenteredLayer radius={radius} style={style}>
      <CenteredSvg radius={radius}>
        <Path
          d={`M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0Z`}
          fill={palette.primary}
          fillOpacity={0.12}
        />
        <Path
          d={`M${-radius * 0.92} 0H${radius * 0.92}M0 0V${-radius * 0.36}`}
          stroke={palette.primary}
          strokeWidth={radius * 0.06}
          strokeLinecap="round"
        />
      </CenteredSvg>
    </CenteredLayer>
  );
}
