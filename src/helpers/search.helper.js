import { JOURNAL_TEXT_LABELS } from '../constants/practice.constants';
import { normalizeText } from './text.helper';

export const buildSearchText = (session) =>
  normalizeText(
    Object.keys(JOURNAL_TEXT_LABELS)
      .map((field) => session[field])
      .join(' '),
  );

/** Splits `searchQuery` into terms, each with the ids of the `clubs` whose name contains it. */
export const parseSearchTerms = (searchQuery, clubs) =>
  normalizeText(searchQuery)
    .split(' ')
    .filter(Boolean)
    .map((text) => ({
      text,
      clubIds: clubs.filter((club) => normalizeText(club.name).includes(text)).map(({ id }) => id),
    }));
