const { kebabCase, mapValues } = require('lodash');

const { PALETTES, TEXT_VARIANTS } = require('./src/constants/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/{components,navigation,screens}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Phones have no CSS reset, so the preview has none either.
  corePlugins: { preflight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      scrim: 'rgba(0, 0, 0, 0.5)',
      ...Object.fromEntries(
        Object.keys(PALETTES.light)
          .map(kebabCase)
          .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
      ),
    },
    fontSize: mapValues(TEXT_VARIANTS, ({ size, lineHeight }) => [`${size}px`, `${lineHeight}px`]),
    fontFamily: {
      'inter-regular': 'Inter_400Regular',
      'inter-medium': 'Inter_500Medium',
      'inter-semibold': 'Inter_600SemiBold',
      'inter-bold': 'Inter_700Bold',
    },
    extend: {
      borderRadius: { card: '16px', control: '14px' },
      fontSize: { input: `${TEXT_VARIANTS.subheading.size}px` },
    },
  },
};
