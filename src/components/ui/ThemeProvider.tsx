import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import kebabCase from 'lodash/kebabCase';
import mapValues from 'lodash/mapValues';
import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';

import { appearanceAtom } from '@/src/atoms/settings';
import { type Palette, PALETTES } from '@/src/constants/theme';
import { ColorSchemeContext } from '@/src/hooks/useTheme';

/** Converts "#17704a" to "23 112 74", the form that Tailwind's opacity modifiers need. */
function convertHexToChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createColorVariables(palette: Palette) {
  const entries = Object.entries(palette).map(([name, hexColor]) => [
    `--color-${kebabCase(name)}`,
    convertHexToChannels(hexColor),
  ]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = mapValues(PALETTES, createColorVariables);

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useAtomValue(appearanceAtom);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={COLOR_VARIABLES[colorScheme]}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ColorSchemeContext>
  );
}
