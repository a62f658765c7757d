import { CLUB_KIND_LABELS } from '../constants/clubs.constants';
import { joinParts } from './format.helper';

const MAX_SHORT_NAME_LENGTH = 4;
const KIND_SUFFIXES = { wood: 'W', hybrid: 'H', iron: 'i', wedge: '°' };

const getKindRank = (club) => Object.keys(CLUB_KIND_LABELS).indexOf(club.kind);

/** Returns the 7 of "7-iron", or NaN for a name without a number. */
const getClubNumber = (club) => Number(club.name.match(/\b\d{1,2}(?!\d)/)?.[0]);

export const getSelectableClubs = (clubs) =>
  clubs.filter((club) => !club.retired && club.kind !== 'putter');

export const createClubOptions = (clubs) =>
  clubs.map(({ id, name }) => ({ value: id, label: name }));

/** Abbreviates a club name to fit the strip: "7-iron" is "7i", "Sand wedge" is "SW". */
export const abbreviateClubName = ({ name, kind }) => {
  if (name.length <= MAX_SHORT_NAME_LENGTH) return name;
  if (kind === 'driver') return 'Dr';
  const clubNumber = getClubNumber({ name });
  if (clubNumber) return `${clubNumber}${KIND_SUFFIXES[kind]}`;
  const words = name.split(/\s+/);
  const characters = words.length > 1 ? words.map(([first]) => first.toUpperCase()) : [...name];
  return characters.slice(0, MAX_SHORT_NAME_LENGTH - 1).join('');
};

export const describeClubKind = ({ kind, loft, retired }) =>
  joinParts([CLUB_KIND_LABELS[kind], loft && `${loft}°`, retired && 'Retired']);

/** Returns the index in `clubs` (bag order) for `newClub`: before the first shorter club. */
export const findBagIndex = (clubs, newClub) => {
  const index = clubs.findIndex((club) =>
    club.kind === newClub.kind
      ? getClubNumber(club) > getClubNumber(newClub)
      : getKindRank(club) > getKindRank(newClub),
  );
  return index === -1 ? clubs.length : index;
};
