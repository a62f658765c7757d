import { parseClubName } from '../../../src/helpers/Import/clubName.helper';

const SPELLINGS = {
  Driver: ['d', 'Dr', 'DRIVER 1', '1W'],
  '3-wood': ['3w', 'W3', '3 Fairway Wood'],
  '3-hybrid': ['HY3', '3h', '3 Rescue'],
  '6-iron': ['6I', 'I6', '6 IRON', '6', '6.0', 'Six iron', 'Eisen 6'],
  PW: ['pw', 'PitchingWedge', 'Pitching Wedge (46°)'],
  GW: ['G-Wedge', 'gap wdge', 'AW'],
  SW: ['Sand', 'SW 56'],
  '56° wedge': ['56', '56-Degree', '56°', '56º', 'Wedge 56'],
};

test.each(Object.entries(SPELLINGS).flatMap(([name, texts]) => texts.map((text) => [text, name])))(
  '"%s" is the %s',
  (text, expectedName) => {
    expect(parseClubName(text).name).toBe(expectedName);
  },
);

test.each(['Hybrid', 'FW', 'Wedge', 'Mini driver', '23', '150', ''])(
  '"%s" names no single club',
  (text) => {
    expect(parseClubName(text)).toBeNull();
  },
);
