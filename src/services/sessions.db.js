import { TABLES } from '../constants/tables.constants';
import { getLocalDay } from '../helpers/day.helper';
import { findDrill } from '../helpers/drill.helper';
import { buildSearchText } from '../helpers/search.helper';
import { journalSchema } from '../schemas/journal.schema';
import { getBalls, insertBalls } from './balls.db.js';
import { getClubs } from './clubs.db.js';
import { getClubSelections } from './clubSelections.db.js';
import { getDrillHistory } from './drills.db.js';
import { NEWEST_SESSIONS_FIRST } from './sessionList.db.js';
import { clearUndoSteps, hasUndoStep } from './undo.db.js';

/** Returns a session with its balls, clubs and drill, or null if it does not exist. */
export const getSessionDetail = async (sql, sessionId) => {
  const session = await sql.getRow(TABLES.SESSIONS, sessionId);
  if (session === null) return null;
  return {
    session,
    balls: await getBalls(sql, session),
    clubs: await getClubs(sql),
    drill: findDrill(session.drillId),
    drillHistory: await getDrillHistory(sql, session.drillId),
    canUndo: await hasUndoStep(sql, { sessionId }),
  };
};

/** Returns the session detail plus the remembered `selections` and `previousNextWork`. */
export const getLoggerDetail = async (sql, sessionId) => {
  const detail = await getSessionDetail(sql, sessionId);
  if (detail === null) return null;
  const previousSession = await sql.getFirst(
    `SELECT nextWork FROM sessions
     WHERE type = ? AND complete = 1 AND trim(nextWork) <> '' ${NEWEST_SESSIONS_FIRST} LIMIT 1`,
    [detail.session.type],
  );
  return {
    ...detail,
    selections: await getClubSelections(sql),
    previousNextWork: previousSession?.nextWork ?? null,
  };
};

/** Returns the session detail plus `ball` and its 1-based `ballNumber`, or null if it is gone. */
export const getBallDetail = async (sql, sessionId, ballId) => {
  const detail = await getSessionDetail(sql, sessionId);
  const ballIndex = detail?.balls.findIndex(({ id }) => id === ballId) ?? -1;
  if (ballIndex === -1) return null;
  return { ...detail, ball: detail.balls[ballIndex], ballNumber: ballIndex + 1 };
};

export const getLastPracticeType = async (sql) =>
  (await sql.getFirst(`SELECT type FROM sessions ${NEWEST_SESSIONS_FIRST} LIMIT 1`))?.type ??
  'full_swing';

/** Starts a session and returns its id. The putt distance carries over from the previous one. */
export const insertSession = (database, { type, drillId = null }) =>
  database.write([TABLES.SESSIONS], async (sql) => {
    const startedAt = Date.now();
    const previousSession = await sql.getFirst(
      `SELECT selectedDistanceFt FROM sessions
       WHERE type = ? AND drillId IS NULL ${NEWEST_SESSIONS_FIRST} LIMIT 1`,
      [type],
    );
    return sql.insertRow(TABLES.SESSIONS, {
      type,
      drillId,
      playedOn: getLocalDay(startedAt),
      startedAt,
      selectedDistanceFt: previousSession?.selectedDistanceFt ?? null,
    });
  });

/** Inserts a saved session with its `balls` in the caller's transaction and returns its id. */
export const insertCompleteSession = async (
  sql,
  { type, drillId = null, startedAt, balls, ...values },
) => {
  const journal = journalSchema.parse(values);
  const id = await sql.insertRow(TABLES.SESSIONS, {
    type,
    drillId,
    startedAt,
    complete: true,
    ...journal,
    searchText: buildSearchText(journal),
  });
  await insertBalls(sql, { id, type }, balls);
  return id;
};

/** `changes` may hold `journalOpenedAt`, `selectedSwing` and `selectedDistanceFt`. */
export const updateLoggerState = (database, sessionId, changes) =>
  database.write([TABLES.SESSIONS], (sql) => sql.updateRow(TABLES.SESSIONS, sessionId, changes));

const applyJournalChanges = async (sql, sessionId, changes) => {
  const session = await sql.getRow(TABLES.SESSIONS, sessionId);
  const journal = journalSchema.parse({ ...session, ...changes });
  await sql.updateRow(TABLES.SESSIONS, sessionId, {
    ...journal,
    searchText: buildSearchText(journal),
  });
};

export const updateJournal = (database, sessionId, changes) =>
  database.write([TABLES.SESSIONS], (sql) => applyJournalChanges(sql, sessionId, changes));

export const completeSession = (database, sessionId, journal) =>
  database.write([TABLES.SESSIONS], async (sql) => {
    await applyJournalChanges(sql, sessionId, journal);
    await sql.updateRow(TABLES.SESSIONS, sessionId, { complete: true, journalOpenedAt: null });
    await clearUndoSteps(sql, { sessionId });
  });

export const deleteSession = (database, sessionId) =>
  database.write([TABLES.SESSIONS, TABLES.SHOTS, TABLES.PUTTS], (sql) =>
    sql.deleteRow(TABLES.SESSIONS, sessionId),
  );
