const LIGHT_PALETTE = {
  primary: '#17704a',
  onPrimary: '#ffffff',
  secondary: '#55606b',
  background: '#eff1ef',
  surface: '#ffffff',
  text: '#111827',
  border: '#dde2de',
  line: '#b4470f',
  position: '#1d64d8',
  warning: '#8a5a00',
  danger: '#b42318',
};

export type ColorName = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

/** The source of the Tailwind colour classes, the SVG colours and the navigation theme. */
export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    primary: '#6cc79b',
    onPrimary: '#0c1f16',
    secondary: '#a3adb8',
    background: '#1b1d1c',
    surface: '#282b29',
    text: '#f3f4f6',
    border: '#3a403c',
    line: '#ffa366',
    position: '#7ab0ff',
    warning: '#f5c451',
    danger: '#ff8a80',
  },
};

/** Android needs one font family per weight. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

/**
 * Sizes are in points. `maxScale` caps system text scaling: large text grows less than body text.
 */
export const TEXT_VARIANTS = {
  display: { size: 52, lineHeight: 60, maxScale: 1 },
  readout: { size: 36, lineHeight: 42, maxScale: 1.4 },
  title: { size: 26, lineHeight: 32, maxScale: 1.4 },
  heading: { size: 20, lineHeight: 26, maxScale: 1.6 },
  subheading: { size: 16, lineHeight: 22, maxScale: 2 },
  body: { size: 15, lineHeight: 21, maxScale: 2 },
  label: { size: 14, lineHeight: 19, maxScale: 2 },
  caption: { size: 12, lineHeight: 16, maxScale: 2 },
  // These three are in bars that do not scroll.
  header: { size: 16, lineHeight: 22, maxScale: 1.3 },
  chip: { size: 12, lineHeight: 16, maxScale: 1.5 },
  tab: { size: 11, lineHeight: 14, maxScale: 1.15 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
