// Reads only the latest eligible rounds, so the cost does not grow with the journal.
import {
  HANDICAP_WINDOW_SIZE,
  HOLES_PER_NINE,
  HOLES_PER_ROUND,
  STATS_WINDOW_SIZE,
} from '../constants/rounds.constants';
import { summarizeHandicap } from '../helpers/handicap.helper';
import { NEWEST_ROUNDS_FIRST, selectRounds } from './roundQueries.db.js';

/** Matches complete rounds with a gross score: fully scored or total-only. */
export const HAS_GROSS_SCORE =
  'completedAt IS NOT NULL AND id NOT IN (SELECT roundId FROM holes WHERE score IS NULL)';

export const STATS_WINDOW = {
  condition: `${HAS_GROSS_SCORE} AND totalScore IS NULL`,
  size: STATS_WINDOW_SIZE,
};

export const HANDICAP_WINDOW = {
  condition: `${HAS_GROSS_SCORE} AND rating IS NOT NULL`,
  size: HANDICAP_WINDOW_SIZE,
};

/**
 * Returns enough rounds matching `condition` for `pairNines` to give the latest `size` full rounds.
 * An even number of older nines is skipped, which leaves the pairing of the rest unchanged.
 */
export const getWindowRounds = async (sql, { condition, params = [], size }) => {
  const filter = `WHERE ${condition} AND holeCount = ?`;
  const { nineCount } = await sql.getFirst(`SELECT count(*) AS nineCount FROM rounds ${filter}`, [
    ...params,
    HOLES_PER_NINE,
  ]);
  const selectLatest = (holeCount, limit) =>
    selectRounds(sql, `${filter} ${NEWEST_ROUNDS_FIRST} LIMIT ?`, [...params, holeCount, limit]);

  return [
    ...(await selectLatest(HOLES_PER_ROUND, size)),
    ...(await selectLatest(HOLES_PER_NINE, 2 * size + (nineCount % 2))),
  ];
};

export const getHandicapSummary = async (sql) =>
  summarizeHandicap(await getWindowRounds(sql, HANDICAP_WINDOW));
