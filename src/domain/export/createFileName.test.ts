import { createFileName } from './createFileName';

const FILE_TYPE = { subject: 'traverse', extension: 'csv' };
const DATE = new Date(2027, 0, 9, 23, 59);

it.each([
  ['Pit 3/4: N & E [2]', 'Pit 3_4_ N & E _2__traverse_2027-01-09.csv'],
  ['../a\\b\n', '__a_b__traverse_2027-01-09.csv'],
  ['断层 v1.2', '断层 v1.2_traverse_2027-01-09.csv'],
])('names the file of %j', (projectName, expected) => {
  expect(createFileName(projectName, FILE_TYPE, DATE)).toBe(expected);
});

it('truncates to 200 bytes at a character boundary', () => {
  expect(createFileName('🪨'.repeat(60), FILE_TYPE, DATE)).toBe(
    `${'🪨'.repeat(44)}_traverse_2027-01-09.csv`,
  );
});
