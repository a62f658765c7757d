// A file club is `{ alias, label, name, newClub, isClearlyNamed }`: one club as a file names it.
// `alias` is the key under which the user's answer is remembered.
import { SKIP_CLUB } from '../../constants/import.constants';
import { MAX_CLUB_NAME_LENGTH } from '../../constants/limits.constants';
import { joinParts } from '../format.helper';
import { getCompactKey, memoizeParser } from './cell.helper';
import { findClubKind, parseClubName } from './clubName.helper';

// Cleaned cells hold no line breaks.
const NAME_SEPARATOR = '\n';

const getNameKey = (name) => getCompactKey(name) || name;

const createFileClub = (name, type) => {
  // A model name such as "Blade" can cover a whole set, so the type tells its clubs apart.
  const needsType = parseClubName(name) === null && getNameKey(type) !== getNameKey(name);
  const names = needsType && type ? [name, type] : [name];
  const parsedClub = parseClubName(names.at(-1));
  return {
    alias: names.map(getNameKey).join(' '),
    label: joinParts(names),
    name,
    isClearlyNamed: parsedClub !== null,
    newClub: parsedClub ?? {
      name: name.normalize().slice(0, MAX_CLUB_NAME_LENGTH).trim(),
      kind: findClubKind(name) ?? findClubKind(type),
      loft: null,
    },
  };
};

/** Returns `shots`, each with its `fileClub`. */
export const addFileClubs = (shots) => {
  const getFileClub = memoizeParser((names) => createFileClub(...names.split(NAME_SEPARATOR)));
  return shots.map((shot) => ({
    ...shot,
    fileClub: getFileClub(shot.club + NAME_SEPARATOR + shot.clubType),
  }));
};

export const findClubByName = (clubs, name) =>
  clubs.find((club) => getNameKey(club.name) === getNameKey(name));

const findBagClub = (clubs, { name, newClub }) =>
  findClubByName(clubs, name) ??
  findClubByName(clubs, newClub.name) ??
  clubs.find(
    (club) =>
      parseClubName(club.name)?.name === newClub.name ||
      (newClub.loft !== null && club.loft === newClub.loft),
  );

/** Returns the club answer that needs no question, or null. */
export const findDefaultClubAnswer = (fileClub, { clubs, aliases }) => {
  const { alias, newClub, isClearlyNamed } = fileClub;
  const rememberedClubId = aliases.find((row) => row.alias === alias)?.clubId;
  if (rememberedClubId) return rememberedClubId;
  if (newClub.kind === 'putter') return SKIP_CLUB;

  const activeClubs = clubs.filter((club) => !club.retired);
  const bagClub = findBagClub(activeClubs, fileClub) ?? findBagClub(clubs, fileClub);
  if (bagClub) return bagClub.id;
  const mayBeBagWedge =
    newClub.loft !== null &&
    activeClubs.some((club) => club.kind === 'wedge' && club.loft === null);
  return isClearlyNamed && !mayBeBagWedge ? newClub.kind : null;
};
