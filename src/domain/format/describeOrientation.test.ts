import { describeLine, describePlane } from './describeOrientation';

it.each([
  [{ trend: 225, plunge: 20 }, 'Plunges southwest'],
  [{ trend: 350, plunge: 0 }, 'Level, runs N–S'],
  [{ trend: 170, plunge: 0 }, 'Level, runs N–S'],
  [{ trend: 10, plunge: 90 }, 'Points straight down'],
])('describes the line %j as "%s"', (line, expected) => {
  expect(describeLine(line)).toBe(expected);
});

it.each([
  ['strike', 'Dips SE, toward 135°'],
  ['dipDirection', 'Dips SE, strike 045°'],
] as const)('gives the azimuth that %s notation does not show', (notation, expected) => {
  expect(describePlane({ strike: 45, dip: 30, dipDirection: 135 }, notation)).toBe(expected);
});
