import { Text as SvgText, type TextAnchor } from 'react-native-svg';

import { FONT_FAMILIES, type FontWeight } from '@/src/constants/theme';
import type { Point } from '@/src/domain/drawing/points';

/** Half of Inter's cap height, as a fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.36;

interface SvgLabelProps extends Point {
  text: string;
  fontSize: number;
  color: string;
  weight?: FontWeight;
  anchor?: TextAnchor;
  haloColor?: string;
}

/** SVG text that is centred vertically on y. */
export function SvgLabel({
  x,
  y,
  text,
  fontSize,
  color,
  weight = 'semibold',
  anchor = 'middle',
  haloColor,
}: SvgLabelProps) {
  const textProps = {
    x,
    y: y + fontSize * BASELINE_OFFSET_RATIO,
    fontSize,
    fontFamily: FONT_FAMILIES[weight],
    textAnchor: anchor,
  };

  return (
    <>
      {/* react-native-svg has no paint-order, so the halo is a second element. */}
      {haloColor !== undefined && (
        <SvgText
          {...textProps}
          fill={haloColor}
          stroke={haloColor}
          strokeWidth={fontSize / 3.5}
          strokeLinejoin="round"
        >
          {text}
        </SvgText>
      )}
      <SvgText {...textProps} fill={color}>
        {text}
      </SvgText>
    </>
  );
}
