import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  type ColorName,
  type FontWeight,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/src/constants/theme';

// Tailwind generates only the class names that appear whole in the source.
const VARIANT_CLASSES: Record<TextVariant, string> = {
  display: 'text-display',
  readout: 'text-readout',
  title: 'text-title',
  heading: 'text-heading',
  subheading: 'text-subheading',
  body: 'text-body',
  label: 'text-label',
  caption: 'text-caption',
  header: 'text-header',
  chip: 'text-chip',
  tab: 'text-tab',
};

const WEIGHT_CLASSES: Record<FontWeight, string> = {
  regular: 'font-inter-regular',
  medium: 'font-inter-medium',
  semibold: 'font-inter-semibold',
  bold: 'font-inter-bold',
};

const COLOR_CLASSES: Record<ColorName, string> = {
  primary: 'text-primary',
  onPrimary: 'text-on-primary',
  secondary: 'text-secondary',
  background: 'text-background',
  surface: 'text-surface',
  text: 'text-text',
  border: 'text-border',
  line: 'text-line',
  position: 'text-position',
  warning: 'text-warning',
  danger: 'text-danger',
};

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** Uses tabular figures. It is off for prose, because Inter also widens hyphens with it. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  weight = 'regular',
  color = 'text',
  isNumeric = false,
  className = '',
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      className={`${VARIANT_CLASSES[variant]} ${WEIGHT_CLASSES[weight]} ${COLOR_CLASSES[color]} ${className}`}
      style={isNumeric ? [TABULAR_FIGURES, style] : style}
      {...props}
    />
  );
}
