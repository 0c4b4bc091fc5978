import { Dimensions } from 'react-native';

import { TEXT_VARIANTS } from '@/src/constants/theme';

/** Imitates the system text size, which React Native for Web always reports as 1. */
export function applyFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));

  const variants = { ...TEXT_VARIANTS, input: TEXT_VARIANTS.subheading };
  const rules = Object.entries(variants).map(([variant, { size, lineHeight, maxScale }]) => {
    const scale = Math.min(fontScale, maxScale);
    return `#root .text-${variant} { font-size: ${size * scale}px; line-height: ${lineHeight * scale}px; }`;
  });
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: rules.join('\n') }),
  );
}
