import { getSelectableClubs } from './club.helper';
import { sortBy } from './collection.helper';
import { roundDecimal } from './number.helper';

const MAX_GAP_YD = 20;
const MIN_GAP_YD = 5;

const classifyGap = (gapYd) => {
  if (gapYd < 0) return 'outOfOrder';
  if (gapYd < MIN_GAP_YD) return 'overlap';
  return gapYd > MAX_GAP_YD ? 'gap' : null;
};

/**
 * Returns `{ club, gapYd, flag }` rows, longest club first. A gap is measured from the row above.
 */
export const analyzeGapping = (clubs) => {
  const shownClubs = getSelectableClubs(clubs).filter((club) => club.carryYd !== null);
  const hasAllLofts = shownClubs.every((club) => club.loft !== null);
  const orderedClubs = sortBy(shownClubs, (club) => (hasAllLofts ? club.loft : club.sortOrder));

  return orderedClubs.map((club, index) => {
    if (index === 0) return { club, gapYd: null, flag: null };
    // Rounding removes floating-point error, so that exactly 20 and exactly 5 are not flagged.
    const gapYd = roundDecimal(orderedClubs[index - 1].carryYd - club.carryYd, 6);
    return { club, gapYd, flag: classifyGap(gapYd) };
  });
};
