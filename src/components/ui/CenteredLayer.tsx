import type { ComponentProps } from 'react';
import Animated from 'react-native-reanimated';

interface CenteredLayerProps extends ComponentProps<typeof Animated.View> {
  radius: number;
}

/**
 * An animatable square at the centre of its parent. Instruments animate these views and not SVG
 * props, because Android redraws a whole SVG bitmap on any prop change.
 */
export function CenteredLayer({ radius, style, ...props }: CenteredLayerProps) {
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          left: '50%',
          top: '50%',
          width: 2 * radius,
          height: 2 * radius,
          marginLeft: -radius,
          marginTop: -radius,
        },
        style,
      ]}
      {...props}
    />
  );
}
