import { DEFAULT_BAG } from '../../src/constants/defaults.constants';
import { abbreviateClubName, findBagIndex } from '../../src/helpers/club.helper';

test.each([
  ['7-iron', 'iron', '7i'],
  ['3-wood', 'wood', '3W'],
  ['Driver', 'driver', 'Dr'],
  ['Sand wedge', 'wedge', 'SW'],
  ['56 degree', 'wedge', '56°'],
  ['PW', 'wedge', 'PW'],
])('the %s (%s) is abbreviated to %s', (name, kind, expected) => {
  expect(abbreviateClubName({ name, kind })).toBe(expected);
});

test.each([
  ['4-iron', 'iron', '5-iron'],
  ['7-wood', 'wood', '4-hybrid'],
  ['Chipper', 'wedge', 'Putter'],
])('a new %s (%s) goes before the %s', (name, kind, expected) => {
  expect(DEFAULT_BAG[findBagIndex(DEFAULT_BAG, { name, kind })].name).toBe(expected);
});
