import type { PropsWithChildren } from 'react';
import Svg from 'react-native-svg';

interface CenteredSvgProps extends PropsWithChildren {
  /** Half of the width and height, in points. */
  radius: number;
}

/** A square SVG whose origin is its centre. */
export function CenteredSvg({ radius, children }: CenteredSvgProps) {
  const size = 2 * radius;

  return (
    <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
      {children}
    </Svg>
  );
}
