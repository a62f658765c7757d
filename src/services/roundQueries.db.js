import { DEFAULT_PAR } from '../constants/rounds.constants';
import { groupBy } from '../helpers/collection.helper';

export const NEWEST_ROUNDS_FIRST = 'ORDER BY playedOn DESC, id DESC';

/** Returns the rounds chosen by `clauses` (WHERE, ORDER BY, LIMIT), each with its `holes`. */
export const selectRounds = async (sql, clauses, params) => {
  const rounds = await sql.getAll(`SELECT * FROM rounds ${clauses}`, params);
  if (rounds.length === 0) return [];

  const holes = await sql.getAll(
    'SELECT * FROM holes WHERE roundId IN (SELECT value FROM json_each(?)) ORDER BY roundId, number',
    [JSON.stringify(rounds.map(({ id }) => id))],
  );
  const holesByRoundId = groupBy(holes, (hole) => hole.roundId);
  return rounds.map((round) => ({ ...round, holes: holesByRoundId.get(round.id) ?? [] }));
};

export const getRound = async (sql, roundId) =>
  (await selectRounds(sql, 'WHERE id = ?', [roundId]))[0] ?? null;

export const getLatestRounds = (sql, limit) =>
  selectRounds(sql, `${NEWEST_ROUNDS_FIRST} LIMIT ?`, [limit]);

export const getLatestCompleteRounds = (sql, limit) =>
  selectRounds(sql, `WHERE completedAt IS NOT NULL ${NEWEST_ROUNDS_FIRST} LIMIT ?`, [limit]);

export const getIncompleteRounds = (sql) =>
  selectRounds(sql, 'WHERE completedAt IS NULL ORDER BY id DESC');

/**
 * Returns the latest round of each named course, tees and layout, newest first, with `pars` keyed
 * by hole number. Rounds with no rating or no pars set are grouped apart, so they hide neither.
 */
export const getSavedCourses = async (sql) => {
  const rows = await sql.getAll(`
    SELECT course, tees, rating, slope, holeCount, firstHole,
      (SELECT json_group_object(number, par) FROM holes WHERE roundId = ranked.id) AS pars
    FROM (
      SELECT *, row_number() OVER (
        PARTITION BY course, tees, holeCount, firstHole, rating IS NULL,
          EXISTS (SELECT 1 FROM holes WHERE roundId = rounds.id AND par <> ${DEFAULT_PAR})
        ${NEWEST_ROUNDS_FIRST}
      ) AS recency
      FROM rounds WHERE course <> ''
    ) AS ranked
    WHERE recency = 1 ${NEWEST_ROUNDS_FIRST}`);
  return rows.map((row) => ({ ...row, pars: JSON.parse(row.pars) }));
};
