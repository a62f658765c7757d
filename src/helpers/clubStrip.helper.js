import { SHORT_GAME_TYPES } from '../constants/practice.constants';
import { findById, sortBy } from './collection.helper';

const STRIP_LENGTH = 6;
const MAX_SHORT_NAME_LENGTH = 4;
const KIND_SUFFIXES = { wood: 'W', hybrid: 'H', iron: 'i', wedge: '°' };
const NO_TARGET = { targetText: null, targetYd: null };

// Default-bag clubs to offer until the user has selected their own, most likely first.
const LONG_GAME_SUGGESTIONS = ['7-iron', 'PW', '9-iron', '8-iron', '6-iron', 'Driver'];
const SHORT_GAME_SUGGESTIONS = ['SW', 'PW', 'GW', 'LW', '9-iron', '8-iron'];

export const getSelectableClubs = (clubs) =>
  clubs.filter((club) => !club.retired && club.kind !== 'putter');

export const createClubOptions = (clubs) =>
  clubs.map(({ id, name }) => ({ value: id, label: name }));

/** Abbreviates a club name to fit the strip: "7-iron" is "7i", "Sand wedge" is "SW". */
export const abbreviateClubName = ({ name, kind }) => {
  if (name.length <= MAX_SHORT_NAME_LENGTH) return name;
  if (kind === 'driver') return 'Dr';
  const clubNumber = name.match(/\b\d{1,2}(?!\d)/)?.[0];
  if (clubNumber) return `${clubNumber}${KIND_SUFFIXES[kind]}`;
  const words = name.split(/\s+/);
  const characters = words.length > 1 ? words.map(([first]) => first.toUpperCase()) : [...name];
  return characters.slice(0, MAX_SHORT_NAME_LENGTH - 1).join('');
};

/**
 * Orders the selectable `clubs` by likely use in `practiceType`: most recently selected first,
 * then the suggestions, then the rest from the shortest. `selections` is newest first.
 */
export const rankClubs = (clubs, selections, practiceType) => {
  const selectableClubs = getSelectableClubs(clubs);
  const isShortGame = practiceType === 'wedges' || SHORT_GAME_TYPES.includes(practiceType);
  const recentClubs = selections
    .filter((selection) => selection.practiceType === practiceType)
    .map(({ clubId }) => findById(selectableClubs, clubId));
  const suggestedClubs = (isShortGame ? SHORT_GAME_SUGGESTIONS : LONG_GAME_SUGGESTIONS).map(
    (name) => selectableClubs.find((club) => club.name === name),
  );
  return [...new Set([...recentClubs, ...suggestedClubs, ...selectableClubs.toReversed()])].filter(
    Boolean,
  );
};

/** Returns the top of `rankedClubs`, shortest club first, so that selecting one moves nothing. */
export const getStripClubs = (rankedClubs) =>
  sortBy(rankedClubs.slice(0, STRIP_LENGTH), (club) => -club.sortOrder);

// Each short-game type keeps its own targets; the other practice types share theirs.
const getTargetGroup = (practiceType) =>
  SHORT_GAME_TYPES.includes(practiceType) ? practiceType : 'full_swing';

export const findRememberedTarget = (selections, clubId, practiceType) => {
  const { targetText, targetYd } =
    selections.find(
      (selection) =>
        selection.clubId === clubId &&
        getTargetGroup(selection.practiceType) === getTargetGroup(practiceType),
    ) ?? NO_TARGET;
  return { targetText, targetYd };
};
