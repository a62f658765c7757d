import { groupBy } from '../helpers/collection.helper';
import { findDrill, getScoringColumns, scoreDrill } from '../helpers/drill.helper';
import { getBallTable } from './balls.db.js';

/** Returns every attempt at a drill that has a ball, oldest first, scored from its balls. */
export const getDrillHistory = async (sql, drillId) => {
  const drill = findDrill(drillId);
  if (!drill) return [];

  const columns = getScoringColumns(drill).join(', ');
  const groups = await sql.getAll(
    `SELECT sessionId, playedOn, complete, ${columns}, count(*) AS ballCount
     FROM sessions JOIN ${getBallTable(drill)} ON sessionId = sessions.id
     WHERE drillId = ? GROUP BY sessionId, ${columns} ORDER BY playedOn, startedAt, sessionId`,
    [drillId],
  );
  return [...groupBy(groups, (group) => group.sessionId)].map(([sessionId, ballGroups]) => ({
    sessionId,
    playedOn: ballGroups[0].playedOn,
    complete: ballGroups[0].complete,
    ...scoreDrill(drill, ballGroups),
  }));
};
