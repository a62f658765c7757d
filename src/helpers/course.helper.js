import { DEFAULT_PAR, NINES } from '../constants/rounds.constants';
import { createRange, groupBy } from './collection.helper';
import { joinParts } from './format.helper';
import { isNine } from './round.helper';
import { normalizeText } from './text.helper';

const MAX_SUGGESTION_COUNT = 6;

export const isSameCourse = (firstName, secondName) =>
  normalizeText(firstName) === normalizeText(secondName);

export const describeSavedCourse = (savedCourse) =>
  joinParts([
    savedCourse.course,
    savedCourse.tees,
    isNine(savedCourse) && NINES.find((nine) => nine.firstHole === savedCourse.firstHole).label,
  ]);

/** Returns the most recent distinct `savedCourses` whose name contains `typedName`. */
export const suggestCourses = (savedCourses, typedName) => {
  const matches = savedCourses.filter(({ course }) =>
    normalizeText(course).includes(normalizeText(typedName)),
  );
  const groups = groupBy(matches, (savedCourse) => normalizeText(describeSavedCourse(savedCourse)));
  return [...groups.values()]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((group) => group.find(({ rating }) => rating !== null) ?? group[0]);
};

// A card of nothing but default pars may never have had its pars set.
const hasSetPars = (pars) => Object.values(pars).some((par) => par !== DEFAULT_PAR);

/** Returns the latest known par of each hole of `courseName`, keyed by hole number. */
export const findSavedPars = (savedCourses, courseName) => {
  const cards = savedCourses
    .filter(({ course }) => isSameCourse(course, courseName))
    .map(({ pars }) => pars)
    .toReversed();
  // Cards with set pars are applied last, so that they take precedence.
  return Object.assign({}, ...cards, ...cards.filter(hasSetPars));
};

/** Returns `{ number, par }` for each hole of a round, from `pars` keyed by hole number. */
export const createHoleLayout = ({ firstHole, holeCount }, pars) =>
  createRange(firstHole, holeCount).map((number) => ({ number, par: pars[number] ?? DEFAULT_PAR }));
