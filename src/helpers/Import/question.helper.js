// A question is `{ name, label, hint?, options }`. Its answer is stored under `name`.
import { ALL_PLAYERS, DATE_ORDER_LABELS } from '../../constants/import.constants';
import { UNITS } from '../../constants/units.constants';
import { createOptions, groupBy } from '../collection.helper';
import { formatDay } from '../day.helper';
import { getCompactKey } from './cell.helper';
import { parseDayReadings } from './dateCell.helper';

export const UNIT_QUESTION = {
  name: 'unit',
  label: 'What are the carries measured in?',
  options: createOptions({ [UNITS.YARDS]: 'Yards', [UNITS.METRES]: 'Metres' }),
};

const getDistinctValues = (entries, field) => [...new Set(entries.map((entry) => entry[field]))];

/** Returns the question of whose rows to import, or null if `entries` name one player at most. */
export const createPlayerQuestion = (entries) => {
  const namesByKey = groupBy(getDistinctValues(entries, 'player'), getCompactKey);
  if ([...namesByKey.keys()].filter(Boolean).length < 2) return null;
  return {
    name: 'player',
    label: 'Which player are you?',
    options: [
      ...[...namesByKey].map(([value, [name]]) => ({ value, label: name || 'No name' })),
      { value: ALL_PLAYERS, label: 'All of these' },
    ],
  };
};

const createDateOrderQuestion = (dateText, { dayFirst, monthFirst }) => ({
  name: 'dateOrder',
  label: 'Does the day or the month come first?',
  hint: `${dateText} is ${formatDay(dayFirst)} with the day first, or ${formatDay(monthFirst)} with the month first.`,
  options: createOptions(DATE_ORDER_LABELS),
});

/**
 * Parses each distinct date of `entries` once. Returns `readingsByText` with either the file's
 * `dateOrder` or, if its dates leave the order open, a `question`.
 */
export const analyzeDates = (entries) => {
  const pairs = getDistinctValues(entries, 'dateText').map((text) => [
    text,
    parseDayReadings(text),
  ]);
  const needsDayFirst = pairs.some(([, { dayFirst, monthFirst }]) => dayFirst && !monthFirst);
  const needsMonthFirst = pairs.some(([, { dayFirst, monthFirst }]) => monthFirst && !dayFirst);
  const ambiguousPair = pairs.find(
    ([, { dayFirst, monthFirst }]) => dayFirst && monthFirst && dayFirst !== monthFirst,
  );
  const isOrderOpen = ambiguousPair !== undefined && needsDayFirst === needsMonthFirst;
  const settledOrder = needsDayFirst ? 'dayFirst' : 'monthFirst';
  return {
    readingsByText: new Map(pairs),
    hasReadableDate: pairs.some(([, { dayFirst, monthFirst }]) => dayFirst || monthFirst),
    dateOrder: isOrderOpen ? null : settledOrder,
    question: isOrderOpen ? createDateOrderQuestion(...ambiguousPair) : null,
  };
};
