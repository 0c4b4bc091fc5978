import { parseAngle, toggleSign } from './parseAngle';

it.each([
  ['45', 45],
  ['045', 45],
  ['45.5', 45.5],
  ['45,5', 45.5],
  [' 45 ', 45],
  ['45°', 45],
  ['45 º', 45],
  ['45.', 45],
  ['.5', 0.5],
  ['+20', 20],
  ['−20', -20],
  ['-0', 0],
  ['４５', 45],
  ['٤٥٫٥', 45.5],
  ['۴۵', 45],
  ['45.26', 45.3],
])('parses "%s" as %d', (text, expected) => {
  expect(parseAngle(text, 'verticalAngle')).toEqual({ value: expected });
});

it.each(['4 5', '1e2', '0x10', '4.5.6', '-', 'NaN', 'Infinity', '45 NE'])(
  'rejects "%s" as not a number',
  (text) => {
    expect(parseAngle(text, 'strike').error).toBe('Strike must be a number, such as 45 or 45.5');
  },
);

it('rejects empty text', () => {
  expect(parseAngle(' ', 'dip').error).toBe('Enter the dip');
});

it.each(['90.01', '-1'])('rejects dip %s as out of range', (text) => {
  expect(parseAngle(text, 'dip').error).toBe('Dip must be between 0 and 90');
});

it('parses an azimuth of 360 as 0', () => {
  expect(parseAngle('360', 'trend').value).toBe(0);
});

it.each([
  ['20', '-20'],
  ['+20', '-20'],
  ['−20', '20'],
  ['', '-'],
])('toggles the sign of "%s" to "%s"', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});
