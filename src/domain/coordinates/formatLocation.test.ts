import { formatAccuracy, formatLocation } from './formatLocation';

it.each([
  [45.542188, 15.158126, 'latlon', '45.542188° N, 15.158126° E'],
  [-33.3, -70.5, 'latlon', '33.300000° S, 70.500000° W'],
  [-1e-9, 0, 'latlon', '0.000000° N, 0.000000° E'],
  [78.22, 15.65, 'utm', '33X 514814E 8683004N'],
  [85, 10, 'utm', '85.000000° N, 10.000000° E (outside UTM)'],
  [null, null, 'utm', 'no location'],
] as const)('formats %d, %d as %s: %s', (lat, lon, format, expected) => {
  expect(formatLocation({ lat, lon }, format)).toBe(expected);
});

it.each([
  [0.024, '±0.02 m'],
  [4.4, '±4 m'],
  [2500, '±2.5 km'],
])('formats an accuracy of %d m as %s', (accuracyM, expected) => {
  expect(formatAccuracy(accuracyM)).toBe(expected);
});
