import { findDuplicateShots } from '../../../src/helpers/Import/duplicate.helper';

const PLAYED_ON = '2024-06-20';

const createShot = (time, clubId = 1) => {
  const createdAt = Date.parse(`${PLAYED_ON}T${time}Z`);
  const secondOfDay = (createdAt - Date.parse(PLAYED_ON)) / 1000;
  return { playedOn: PLAYED_ON, clubId, carryYd: 150, createdAt, secondOfDay, isTimed: true };
};

const isDuplicate = (shot, storedShot) => findDuplicateShots([shot], [storedShot], 'yd').has(shot);

test('the same carry an hour later is another shot', () => {
  expect(isDuplicate(createShot('11:05:00'), createShot('10:05:00'))).toBe(false);
});

test('a shot is recognised after a spreadsheet drops its seconds', () => {
  expect(isDuplicate(createShot('10:05:00'), createShot('10:05:42'))).toBe(true);
});

test('a shot is recognised after a change of time zone', () => {
  expect(isDuplicate(createShot('15:35:42'), createShot('10:05:42'))).toBe(true);
});

test('a timed shot is recognised after its club is corrected', () => {
  expect(isDuplicate(createShot('10:05:42', 1), createShot('10:05:42', 2))).toBe(true);
});
