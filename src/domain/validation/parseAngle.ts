import { roundAngle, roundAzimuth } from '../orientation/angles';
import type { ParseResult } from './ParseResult';

export const ANGLE_RANGES = {
  strike: { label: 'Strike', min: 0, max: 360 },
  dipDirection: { label: 'Dip direction', min: 0, max: 360 },
  dip: { label: 'Dip', min: 0, max: 90 },
  trend: { label: 'Trend', min: 0, max: 360 },
  plunge: { label: 'Plunge', min: 0, max: 90 },
  rake: { label: 'Rake', min: 0, max: 180 },
  horizontalAngle: { label: 'Horizontal angle', min: 0, max: 360 },
  verticalAngle: { label: 'Vertical angle', min: -90, max: 90 },
  declination: { label: 'Declination', min: -90, max: 90 },
};

export type AngleName = keyof typeof ANGLE_RANGES;

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * The decimal keypads of Arabic and Persian locales type their own digits, U+0660 and U+06F0 on.
 */
function convertToAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

function normalizeAngleText(text: string): string {
  return convertToAsciiDigits(text)
    .trim()
    .replace(/\s*[°º˚]$/, '')
    .normalize('NFKC')
    .replace(/^[−–—]/, '-')
    .replace(/[,٫]/, '.');
}

/** Parses typed text into an angle at the stored precision. An azimuth of 360 becomes 0. */
export function parseAngle(text: string, angleName: AngleName): ParseResult<number> {
  const { label, min, max } = ANGLE_RANGES[angleName];
  const normalizedText = normalizeAngleText(text);
  if (normalizedText === '') return { error: `Enter the ${label.toLowerCase()}` };
  if (!DECIMAL_PATTERN.test(normalizedText)) {
    return { error: `${label} must be a number, such as 45 or 45.5` };
  }

  const angleDeg = Number(normalizedText);
  if (angleDeg < min || angleDeg > max) {
    return { error: `${label} must be between ${String(min).replace('-', '−')} and ${max}` };
  }
  return { value: max === 360 ? roundAzimuth(angleDeg) : roundAngle(angleDeg) };
}

/** Reverses the sign of typed text. The iOS decimal keypad has no minus key. */
export function toggleSign(text: string): string {
  const normalizedText = normalizeAngleText(text);
  const unsignedText = normalizedText.replace(/^[+-]/, '');
  return normalizedText.startsWith('-') ? unsignedText : `-${unsignedText}`;
}
