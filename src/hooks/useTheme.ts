import { createContext, useContext } from 'react';

import { type ColorScheme, type Palette, PALETTES } from '@/src/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For SVG, icons and native controls, which take no className. */
export function useTheme(): { colorScheme: ColorScheme; palette: Palette } {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, palette: PALETTES[colorScheme] };
}
