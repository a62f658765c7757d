import { getWeekStart, parseTypedDay } from '../../src/helpers/day.helper';

test.each([
  ['8 Jan 2027', '2027-01-08'],
  [' 08 january 2027', '2027-01-08'],
  ['JAN 8, 2027', '2027-01-08'],
  ['2027-01-08', '2027-01-08'],
  ['30 Feb 2026', null],
  ['01/02/2026', null],
  ['', null],
])('parseTypedDay(%p) is %p', (text, expected) => {
  expect(parseTypedDay(text)).toBe(expected);
});

test.each([
  ['2027-01-04', '2027-01-04'],
  ['2027-01-10', '2027-01-04'],
  ['2027-01-01', '2026-12-28'],
])('the week of %s starts on %s', (day, expected) => {
  expect(getWeekStart(day)).toBe(expected);
});
