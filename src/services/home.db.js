import { mergeEntries } from '../helpers/entry.helper';
import { getOpenGoals } from './goals.db.js';
import { getIncompleteRounds, getLatestCompleteRounds } from './roundQueries.db.js';
import { getIncompleteSessions, getLatestCompleteSessions } from './sessionList.db.js';
import { getCurrentWeek } from './weeks.db.js';

const RECENT_ENTRY_COUNT = 3;

export const getHomeSummary = async (sql, today) => {
  const recentSessions = await getLatestCompleteSessions(sql, RECENT_ENTRY_COUNT);
  const recentRounds = await getLatestCompleteRounds(sql, RECENT_ENTRY_COUNT);
  return {
    week: await getCurrentWeek(sql, today),
    goals: await getOpenGoals(sql, today),
    unfinishedEntries: mergeEntries(
      await getIncompleteSessions(sql),
      await getIncompleteRounds(sql),
    ),
    recentEntries: mergeEntries(recentSessions, recentRounds).slice(0, RECENT_ENTRY_COUNT),
  };
};
