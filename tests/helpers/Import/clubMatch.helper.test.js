import { SKIP_CLUB } from '../../../src/constants/import.constants';
import { addFileClubs, findDefaultClubAnswer } from '../../../src/helpers/Import/clubMatch.helper';

const createWedge = (id, name, details) => ({
  id,
  name,
  kind: 'wedge',
  loft: null,
  retired: false,
  ...details,
});

const findAnswer = (club, clubs) => {
  const [{ fileClub }] = addFileClubs([{ club, clubType: '' }]);
  return findDefaultClubAnswer(fileClub, { clubs, aliases: [] });
};

test('a bare loft matches the wedge with that loft', () => {
  expect(findAnswer('56', [createWedge(1, 'GW'), createWedge(2, 'SW', { loft: 56 })])).toBe(2);
});

test('a bare loft needs an answer while a wedge in the bag has no loft', () => {
  expect(findAnswer('56', [createWedge(1, 'SW')])).toBeNull();
});

test('a bare loft is added when every wedge has another loft', () => {
  expect(findAnswer('60', [createWedge(1, 'SW', { loft: 56 })])).toBe('wedge');
});

test('an active club is preferred to a retired one', () => {
  const clubs = [createWedge(1, 'SW', { retired: true }), createWedge(2, 'Sand wedge')];

  expect(findAnswer('S-Wedge', clubs)).toBe(2);
});

test('the putter is skipped', () => {
  expect(findAnswer('Putter', [])).toBe(SKIP_CLUB);
});

test('clubs that share a name are told apart by their types', () => {
  const shots = addFileClubs(['7 Iron', '8 Iron'].map((clubType) => ({ club: 'Blade', clubType })));

  expect(shots.map(({ fileClub }) => fileClub.newClub.name)).toEqual(['7-iron', '8-iron']);
});
