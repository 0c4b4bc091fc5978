import { computeNetStatistics } from './netStatistics';

it.each([
  [
    'two planes',
    [
      [10, 30],
      [12, 31],
    ],
    'tooFew',
    'tooFew',
  ],
  [
    'one tight cluster',
    [
      [10, 30],
      [12, 31],
      [8, 33],
      [11, 28],
      [14, 30],
    ],
    undefined,
    'cluster',
  ],
  [
    'a girdle',
    [
      [0, 70],
      [0, 40],
      [0, 5],
      [180, 40],
      [180, 70],
    ],
    'girdle',
    undefined,
  ],
  [
    'three perpendicular sets',
    [
      [0, 90],
      [90, 90],
      [0, 0],
      [2, 88],
      [92, 88],
      [0, 2],
    ],
    'scattered',
    'scattered',
  ],
])('classifies %s', (_name, angles, meanReason, foldAxisReason) => {
  const { meanPole, foldAxis } = computeNetStatistics(
    angles.map(([strike, dip]) => ({ strike, dip })),
    [],
  );

  expect([meanPole.reason, foldAxis.reason]).toEqual([meanReason, foldAxisReason]);
});
