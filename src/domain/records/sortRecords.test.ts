import { getOrientationSortKey, getTextSortKey } from './sortKeys';
import { sortRecords } from './sortRecords';

it.each([
  [false, [0, 5, null]],
  [true, [5, 0, null]],
])('puts null last, and not 0, when isDescending is %s', (isDescending, expected) => {
  expect(sortRecords([null, 5, 0], (value) => value, isDescending)).toEqual(expected);
});

it('sorts text naturally, ignoring case and accents', () => {
  expect(sortRecords(['S10', 'fault', 's2', 'École'], getTextSortKey, false)).toEqual([
    'École',
    'fault',
    's2',
    'S10',
  ]);
});

it('sorts a strike that is displayed as 000 first', () => {
  expect(sortRecords([10, 359.8], (strike) => getOrientationSortKey(strike, 30), false)).toEqual([
    359.8, 10,
  ]);
});
