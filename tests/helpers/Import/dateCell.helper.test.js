import {
  findTitleDate,
  parseDayReadings,
  splitDateTime,
} from '../../../src/helpers/Import/dateCell.helper';

const readDays = (cell) => parseDayReadings(splitDateTime(cell).dateText);

test.each([
  '2024-09-03',
  '2024/9/3',
  '20240903',
  '2024-09-03T18:30:00+02:00',
  '2024-09-03T00:00:00.000Z',
  '3 Sep 2024',
  '03-SEP-24',
  'Tuesday, Sept 3rd, 2024 at 6:30 PM',
  '45538',
])('"%s" is 3 September 2024 in either date order', (cell) => {
  expect(readDays(cell)).toEqual({ dayFirst: '2024-09-03', monthFirst: '2024-09-03' });
});

test.each(['03/09/2024', '3.9.24', '03-09-2024 18:30'])('"%s" depends on the order', (cell) => {
  expect(readDays(cell)).toEqual({ dayFirst: '2024-09-03', monthFirst: '2024-03-09' });
});

test.each(['30/02/2024', '3 Sep', 'last week'])('"%s" is not a date', (cell) => {
  expect(readDays(cell)).toEqual({ dayFirst: null, monthFirst: null });
});

test.each([
  ['9/3/24 12:05 AM', 300],
  ['9/3/24 12:00:30 p.m.', 43_230],
  ['2024-09-03 18:00:00', 64_800],
  ['45538.75', 64_800],
  ['2024-09-03', null],
])('the second of the day in "%s" is %s', (cell, expectedSecond) => {
  expect(splitDateTime(cell).secondOfDay).toBe(expectedSecond);
});

test('a version number in a title is not a date', () => {
  expect(findTitleDate('Range app 4.2.10')).toBeNull();
});
