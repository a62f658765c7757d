import { STATS_WINDOW_SIZE } from '../constants/rounds.constants';
import { addDays, getWeekStart } from '../helpers/day.helper';
import { createRange } from '../helpers/collection.helper';
import { summarizePattern } from '../helpers/pattern.helper';
import { pairNines } from '../helpers/round.helper';
import { addWeeks, summarizeWeek, sumMinutesByWeek } from '../helpers/week.helper';
import { getClubs } from './clubs.db.js';
import { getWindowRounds, HAS_GROSS_SCORE, STATS_WINDOW } from './roundWindows.db.js';
import { getDailyMinutes, getWeeklyTargets } from './weeks.db.js';

const CHARTED_WEEK_COUNT = 12;

/** Returns the last ten full rounds, and what was left out over the period they cover. */
export const getStatsWindow = async (sql) => {
  const paired = pairNines(await getWindowRounds(sql, STATS_WINDOW));
  const fullRounds = paired.fullRounds.slice(-STATS_WINDOW_SIZE);
  const fromDay = fullRounds.length === STATS_WINDOW_SIZE ? fullRounds[0].playedOn : '';
  const omittedCounts = await sql.getFirst(
    `SELECT count(totalScore) AS totalOnlyCount, count(*) - count(totalScore) AS partScoredCount
     FROM rounds WHERE playedOn >= ? AND completedAt IS NOT NULL AND NOT (${STATS_WINDOW.condition})`,
    [fromDay],
  );
  return { fullRounds, waitingNine: paired.waitingNine, ...omittedCounts };
};

/** Returns every round that has a gross score, paired into full rounds. Holes are not loaded. */
export const getScoreTrend = async (sql) =>
  pairNines(
    await sql.getAll(`
      SELECT id, playedOn, course, holeCount,
        coalesce(totalScore, (SELECT sum(score) FROM holes WHERE roundId = rounds.id)) AS gross
      FROM rounds WHERE ${HAS_GROSS_SCORE} ORDER BY playedOn, id`),
  );

export const getPuttGroups = (sql) =>
  sql.getAll(`
    SELECT distanceFt, count(*) AS attemptCount, sum(made) AS madeCount
    FROM putts GROUP BY distanceFt ORDER BY distanceFt`);

/** `clubId` null means every club; `dayCount` null means all time. */
export const getShotPattern = async (sql, { clubId, dayCount, today }) => {
  const grouping = '(?1 IS NULL OR clubId = ?1) GROUP BY strike, shape, miss';
  const groups =
    dayCount === null
      ? await sql.getAll(
          `SELECT strike, shape, miss, sum(shotCount) AS shotCount
           FROM shot_totals WHERE ${grouping}`,
          [clubId],
        )
      : await sql.getAll(
          `SELECT strike, shape, miss, count(*) AS shotCount FROM shots
           WHERE sessionId IN (SELECT id FROM sessions WHERE playedOn > ?2) AND ${grouping}`,
          [clubId, addDays(today, -dayCount)],
        );
  return { pattern: summarizePattern(groups), clubs: await getClubs(sql) };
};

/** Returns `{ type, minutes }` for timed, saved sessions from `fromDay` on, largest first. */
export const getMinutesByType = (sql, fromDay) =>
  sql.getAll(
    `SELECT type, sum(durationMin) AS minutes FROM sessions
     WHERE playedOn >= ? AND complete = 1 AND durationMin IS NOT NULL
     GROUP BY type ORDER BY minutes DESC`,
    [fromDay],
  );

/** Returns a summary of each recent week, oldest first, empty weeks included. */
export const getRecentWeeks = async (sql, today) => {
  const firstWeekStart = addWeeks(getWeekStart(today), 1 - CHARTED_WEEK_COUNT);
  const minutesByWeek = sumMinutesByWeek(await getDailyMinutes(sql, firstWeekStart));
  const targets = await getWeeklyTargets(sql);
  return createRange(0, CHARTED_WEEK_COUNT).map((index) =>
    summarizeWeek(addWeeks(firstWeekStart, index), minutesByWeek, targets),
  );
};
