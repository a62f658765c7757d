// A "ball" is a row of putts in a putting session and a row of shots in any other.
// Each write resolves to a change, `{ ballId, ball, canUndo }`, or to null if it changed nothing.
// `ball` is null after a deletion.
import { TABLES } from '../constants/tables.constants';
import { hasChanges } from '../helpers/collection.helper';
import { findDrill, getNextDrillBall } from '../helpers/drill.helper';
import { isPuttingSession } from '../helpers/session.helper';
import { puttSchema, shotSchema } from '../schemas/ball.schema';
import { getClubs } from './clubs.db.js';
import { hasUndoStep, pushUndoStep, revertLastUndoStep } from './undo.db.js';

export const getBallTable = (session) => (isPuttingSession(session) ? TABLES.PUTTS : TABLES.SHOTS);

const parseBall = (session, values) =>
  (isPuttingSession(session) ? puttSchema : shotSchema).parse(values);

export const getBalls = (sql, session) =>
  sql.getAll(`SELECT * FROM ${getBallTable(session)} WHERE sessionId = ? ORDER BY id`, [
    session.id,
  ]);

const recordChange = async (sql, session, { previousBall, ball }) => {
  const ballId = (ball ?? previousBall).id;
  if (session.complete) return { ballId, ball, canUndo: false };

  const step = { changedRowId: ballId, previousRow: previousBall };
  await pushUndoStep(sql, { sessionId: session.id }, step);
  return { ballId, ball, canUndo: true };
};

const applyBallChanges = async (sql, session, previousBall, getChanges) => {
  const changes = previousBall && getChanges(previousBall);
  if (changes === null || !hasChanges(previousBall, changes)) return null;

  const values = parseBall(session, { ...previousBall, ...changes });
  await sql.updateRow(getBallTable(session), previousBall.id, values);
  return recordChange(sql, session, { previousBall, ball: { id: previousBall.id, ...values } });
};

/** Appends `balls` to `session` in the caller's transaction, with no undo steps. */
export const insertBalls = (sql, session, balls) =>
  sql.insertRows(
    getBallTable(session),
    balls.map((ball) => parseBall(session, { ...ball, sessionId: session.id })),
  );

// Resolved inside the transaction, so each of several quick taps gets its own step.
const getDrillValues = async (sql, session, units) => {
  const drill = findDrill(session.drillId);
  if (!drill) return {};
  const clubs = isPuttingSession(session) ? [] : await getClubs(sql);
  return getNextDrillBall(drill, await getBalls(sql, session), { clubs, units });
};

/** `units` (`{ distanceUnit, puttUnit }`) is needed only in a drill. */
export const insertBall = (database, session, values, units) =>
  database.write([getBallTable(session)], async (sql) => {
    const drillValues = await getDrillValues(sql, session, units);
    if (drillValues === null) return null;

    const ball = parseBall(session, { ...values, ...drillValues, sessionId: session.id });
    const id = await sql.insertRow(getBallTable(session), ball);
    return recordChange(sql, session, { previousBall: null, ball: { id, ...ball } });
  });

/** Applies `getChanges(ball)`, which may return null, to the stored ball with `ballId`. */
export const updateBall = (database, session, ballId, getChanges) =>
  database.write([getBallTable(session)], async (sql) =>
    applyBallChanges(sql, session, await sql.getRow(getBallTable(session), ballId), getChanges),
  );

/** Like `updateBall`, for the ball that is last once all earlier writes have committed. */
export const updateLastBall = (database, session, getChanges) =>
  database.write([getBallTable(session)], async (sql) => {
    const lastBall = await sql.getFirst(
      `SELECT * FROM ${getBallTable(session)} WHERE sessionId = ? ORDER BY id DESC LIMIT 1`,
      [session.id],
    );
    return applyBallChanges(sql, session, lastBall, getChanges);
  });

export const deleteBall = (database, session, ballId) =>
  database.write([getBallTable(session)], async (sql) => {
    const previousBall = await sql.getRow(getBallTable(session), ballId);
    await sql.deleteRow(getBallTable(session), ballId);
    return recordChange(sql, session, { previousBall, ball: null });
  });

export const undoBallChange = (database, session) =>
  database.write([getBallTable(session)], async (sql) => {
    const reverted = await revertLastUndoStep(
      sql,
      { sessionId: session.id },
      getBallTable(session),
    );
    if (reverted === null) return null;
    return {
      ballId: reverted.rowId,
      ball: reverted.row,
      canUndo: await hasUndoStep(sql, { sessionId: session.id }),
    };
  });
