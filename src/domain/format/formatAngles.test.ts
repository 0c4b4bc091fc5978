import {
  formatDeclination,
  formatHorizontalAngle,
  formatLine,
  formatPlane,
  formatVerticalAngle,
} from './formatAngles';

it.each([
  [45, 30, 'strike', '045/30'],
  [359.6, 5, 'strike', '000/05'],
  [315, 30, 'dipDirection', '045/30'],
  [45, 0.4, 'strike', 'Horizontal'],
  [45, 0.46, 'strike', '045/01'],
] as const)(
  'formats strike %d and dip %d in %s notation as %s',
  (strike, dip, notation, expected) => {
    expect(formatPlane({ strike, dip }, notation)).toBe(expected);
  },
);

it.each([
  [0, '000/00'],
  [89.5, '000/90'],
  [89.6, 'Vertical'],
])('formats plunge %d as %s', (plunge, expected) => {
  expect(formatLine({ trend: 0, plunge })).toBe(expected);
});

it.each([
  [20, '+20.0°'],
  [-3.25, '−3.2°'],
  [-0.04, '0.0°'],
])('formats vertical angle %d as %s', (angleDeg, expected) => {
  expect(formatVerticalAngle(angleDeg)).toBe(expected);
});

it('formats horizontal angle 359.96 as 000.0°', () => {
  expect(formatHorizontalAngle(359.96)).toBe('000.0°');
});

it.each([
  [4.62, '4.6° E'],
  [-12, '12.0° W'],
  [-0.01, '0.0°'],
])('formats declination %d as %s', (angleDeg, expected) => {
  expect(formatDeclination(angleDeg)).toBe(expected);
});
