import { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useTheme } from '@/src/hooks/useTheme';

import { CenteredLayer } from '../ui/CenteredLayer';
import { CenteredSvg } from '../ui/CenteredSvg';
import type { DialPartProps } from './DialCard';

/** An arrowhead fades out over the last degree before its end is this far above the horizontal. */
const HEAD_FADE_END_DEG = 2.5;

interface LineArrowProps extends DialPartProps {
  opacity: number;
  isEmphasized: boolean;
}

interface ArrowHeadProps extends DialPartProps {
  end: 'top' | 'bottom';
  halfWidth: number;
}

function ArrowHead({ pose, radius, end, halfWidth }: ArrowHeadProps) {
  const { palette } = useTheme();
  const direction = end === 'top' ? 1 : -1;
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, direction * pose.get().signedPlungeDeg + HEAD_FADE_END_DEG)),
  }));

  return (
    <CenteredLayer radius={radius} style={style} testID={`arrow-head-${end}`}>
      <CenteredSvg radius={radius}>
        <Path
          d={`M0 ${-direction * radius * 0.97}L${halfWidth} ${-direction * radius * 0.68}H${-halfWidth}Z`}
          fill={palette.line}
        />
      </CenteredSvg>
    </CenteredLayer>
  );
}

/**
 * Lies along the device's long axis and points down-plunge. A nearly level line shows both heads,
 * so a wobble does not flip the arrow.
 */
export function LineArrow({ pose, radius, opacity, isEmphasized }: LineArrowProps) {
  const { palette } = useTheme();
  const style = useAnimatedStyle(() => ({
    opacity,
    transform: [{ rotate: `${pose.get().longAxisScreenAngleDeg}deg` }],
  }));
  const halfWidth = radius * (isEmphasized ? 0.19 : 0.12);

  return (
    <CenteredLayer radius={radius} style={style} testID="line-arrow">
      <CenteredSvg radius={radius}>
        <Path
          d={`M0 ${-radius * 0.68}V${radius * 0.68}`}
          stroke={palette.line}
          strokeWidth={radius * (isEmphasized ? 0.085 : 0.04)}
          strokeLinecap="round"
        />
      </CenteredSvg>
      <ArrowHead pose={pose} radius={radius} end="top" halfWidth={halfWidth} />
      <ArrowHead pose={pose} radius={radius} end="bottom" halfWidth={halfWidth} />
    </CenteredLayer>
  );
}
