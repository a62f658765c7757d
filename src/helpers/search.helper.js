import { JOURNAL_TEXT_LABELS } from '../constants/practice.constants';
import { abbreviateClubName } from './club.helper';
import { normalizeText } from './text.helper';

export const buildSearchText = (session) =>
  normalizeText(
    Object.keys(JOURNAL_TEXT_LABELS)
      .map((field) => session[field])
      .join(' '),
  );

const matchesClub = (text, club) =>
  normalizeText(club.name).includes(text) || normalizeText(abbreviateClubName(club)) === text;

/** Splits `searchQuery` into terms, each with the ids of the `clubs` that it names. */
export const parseSearchTerms = (searchQuery, clubs) =>
  normalizeText(searchQuery)
    .split(' ')
    .filter(Boolean)
    .map((text) => ({
      text,
      clubIds: clubs.filter((club) => matchesClub(text, club)).map(({ id }) => id),
    }));
