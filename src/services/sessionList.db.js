import { createPlaceholders } from '../database/sqlExecutor';
import { parseSearchTerms } from '../helpers/search.helper';
import { getClubs } from './clubs.db.js';

const SELECT_SESSIONS_WITH_COUNTS = `
  SELECT sessions.*,
    (SELECT count(*) FROM shots WHERE sessionId = sessions.id) AS shotCount,
    (SELECT count(*) FROM putts WHERE sessionId = sessions.id) AS puttCount,
    (SELECT count(*) FROM putts WHERE sessionId = sessions.id AND made = 1) AS madeCount
  FROM sessions`;

export const NEWEST_SESSIONS_FIRST = 'ORDER BY playedOn DESC, startedAt DESC, id DESC';

// instr() has no wildcards, so % and _ in a term are plain text.
const createTermFilter = ({ text, clubIds }) => {
  const textCondition = 'instr(searchText, ?) > 0';
  if (clubIds.length === 0) return { condition: textCondition, params: [text] };
  return {
    condition: `(${textCondition} OR EXISTS (
      SELECT 1 FROM shots WHERE sessionId = sessions.id AND clubId IN (${createPlaceholders(clubIds)})
    ))`,
    params: [text, ...clubIds],
  };
};

/** Returns the newest `limit` sessions of `type` (null for any) that match every search term. */
export const searchSessions = async (sql, { searchQuery, type, limit }) => {
  const terms = searchQuery === '' ? [] : parseSearchTerms(searchQuery, await getClubs(sql));
  const filters = terms.map(createTermFilter);
  if (type !== null) filters.push({ condition: 'type = ?', params: [type] });

  const conditions = ['TRUE', ...filters.map(({ condition }) => condition)];
  return sql.getAll(
    `${SELECT_SESSIONS_WITH_COUNTS} WHERE ${conditions.join(' AND ')} ${NEWEST_SESSIONS_FIRST} LIMIT ?`,
    [...filters.flatMap(({ params }) => params), limit],
  );
};

export const getLatestCompleteSessions = (sql, limit) =>
  sql.getAll(`${SELECT_SESSIONS_WITH_COUNTS} WHERE complete = 1 ${NEWEST_SESSIONS_FIRST} LIMIT ?`, [
    limit,
  ]);

export const getIncompleteSessions = (sql) =>
  sql.getAll(`${SELECT_SESSIONS_WITH_COUNTS} WHERE complete = 0 ORDER BY startedAt DESC`);
