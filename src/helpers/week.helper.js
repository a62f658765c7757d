import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from './day.helper';

export const addWeeks = (day, weekCount) => addDays(day, weekCount * DAYS_PER_WEEK);

/** Sums `{ playedOn, minutes }` rows into a Map keyed by each week's Monday. */
export const sumMinutesByWeek = (dailyMinutes) => {
  const minutesByWeek = new Map();
  for (const { playedOn, minutes } of dailyMinutes) {
    const weekStart = getWeekStart(playedOn);
    minutesByWeek.set(weekStart, (minutesByWeek.get(weekStart) ?? 0) + minutes);
  }
  return minutesByWeek;
};

/** `targets` is sorted by `startsOn`. Weeks before the first target use the first. */
export const summarizeWeek = (weekStart, minutesByWeek, targets) => {
  const { targetMin } = targets.findLast(({ startsOn }) => startsOn <= weekStart) ?? targets[0];
  const minutes = minutesByWeek.get(weekStart) ?? 0;
  return { weekStart, minutes, targetMin, isMet: minutes >= targetMin };
};

/**
 * Returns this week's summary and the streak. This week adds to the streak as soon as it meets its
 * target, and cannot break it. `lastMissedWeekStart` is the past week that bounds the streak.
 */
export const summarizeCurrentWeek = ({ dailyMinutes, targets, today }) => {
  const minutesByWeek = sumMinutesByWeek(dailyMinutes);
  const currentWeek = summarizeWeek(getWeekStart(today), minutesByWeek, targets);

  let streakWeekCount = currentWeek.isMet ? 1 : 0;
  let weekStart = addWeeks(currentWeek.weekStart, -1);
  while (summarizeWeek(weekStart, minutesByWeek, targets).isMet) {
    streakWeekCount += 1;
    weekStart = addWeeks(weekStart, -1);
  }

  return {
    ...currentWeek,
    streakWeekCount,
    lastMissedWeekStart: weekStart,
    remainingDayCount: countDaysBetween(today, addWeeks(currentWeek.weekStart, 1)),
  };
};
