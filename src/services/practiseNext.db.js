import { compareWithPeers } from '../helpers/practiseNext.helper';
import { pairNines } from '../helpers/round.helper';
import { addWeeks } from '../helpers/week.helper';
import { getHandicapSummary, getWindowRounds, STATS_WINDOW } from './roundWindows.db.js';

const PRACTICE_WEEK_COUNT = 8;

const getRecentSessions = async (sql, today) => {
  const sessions = await sql.getAll(
    `SELECT type, durationMin, (
       SELECT json_group_object(kind, shotCount) FROM (
         SELECT kind, count(*) AS shotCount FROM shots JOIN clubs ON clubs.id = clubId
         WHERE sessionId = sessions.id GROUP BY kind
       )
     ) AS shotCountsByKind
     FROM sessions WHERE playedOn > ? AND complete = 1 AND durationMin IS NOT NULL`,
    [addWeeks(today, -PRACTICE_WEEK_COUNT)],
  );
  return sessions.map((session) => ({
    ...session,
    shotCountsByKind: JSON.parse(session.shotCountsByKind),
  }));
};

export const getPracticeAdvice = async (sql, today) => {
  const { fullRounds } = pairNines(
    await getWindowRounds(sql, { ...STATS_WINDOW, size: 2 * STATS_WINDOW.size }),
  );
  const { index } = await getHandicapSummary(sql);
  return {
    comparison: compareWithPeers(fullRounds, index),
    recentSessions: await getRecentSessions(sql, today),
  };
};
