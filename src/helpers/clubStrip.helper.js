import { SHORT_GAME_TYPES } from '../constants/practice.constants';
import { getSelectableClubs } from './club.helper';
import { findById, sortBy } from './collection.helper';

const STRIP_LENGTH = 6;
const NO_TARGET = { targetText: null, targetYd: null };

// Default-bag clubs to offer until the user has selected their own, most likely first.
const LONG_GAME_SUGGESTIONS = ['7-iron', 'PW', '9-iron', '8-iron', '6-iron', 'Driver'];
const SHORT_GAME_SUGGESTIONS = ['SW', 'PW', 'GW', 'LW', '9-iron', '8-iron'];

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
