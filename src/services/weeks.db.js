import { TABLES } from '../constants/tables.constants';
import { getWeekStart } from '../helpers/day.helper';
import { addWeeks, summarizeCurrentWeek } from '../helpers/week.helper';
import { weeklyTargetSchema } from '../schemas/settings.schema';

const FIRST_STREAK_PAGE_WEEKS = 16;
const STREAK_PAGE_GROWTH = 4;

export const getWeeklyTargets = (sql) =>
  sql.getAll('SELECT * FROM weekly_targets ORDER BY startsOn');

/**
 * Returns `{ playedOn, minutes }` for each day from `fromDay` on that has a timed, saved session.
 */
export const getDailyMinutes = (sql, fromDay) =>
  sql.getAll(
    `SELECT playedOn, sum(durationMin) AS minutes FROM sessions
     WHERE playedOn >= ? AND complete = 1 AND durationMin IS NOT NULL GROUP BY playedOn`,
    [fromDay],
  );

/** Returns this week's summary, reading further back only while the streak is unbroken. */
export const getCurrentWeek = async (sql, today) => {
  const targets = await getWeeklyTargets(sql);
  for (let weekCount = FIRST_STREAK_PAGE_WEEKS; ; weekCount *= STREAK_PAGE_GROWTH) {
    const fromDay = addWeeks(getWeekStart(today), -weekCount);
    const week = summarizeCurrentWeek({
      dailyMinutes: await getDailyMinutes(sql, fromDay),
      targets,
      today,
    });
    if (week.lastMissedWeekStart >= fromDay) return week;
  }
};

/** Sets the target from the week that contains `today`; earlier weeks keep theirs. */
export const saveWeeklyTarget = (database, targetMin, today) =>
  database.write([TABLES.WEEKLY_TARGETS], async (sql) => {
    const target = weeklyTargetSchema.parse({ startsOn: getWeekStart(today), targetMin });
    // After travelling west, a row can start later than the current week.
    await sql.run('DELETE FROM weekly_targets WHERE startsOn >= ?', [target.startsOn]);
    await sql.insertRow(TABLES.WEEKLY_TARGETS, target);
  });
