// `owner` is `{ sessionId }` or `{ roundId }`. Every function runs inside the caller's transaction.
import { TABLES } from '../constants/tables.constants';

const OWNER_CONDITION = 'sessionId IS ? AND roundId IS ?';

const getOwnerParams = ({ sessionId = null, roundId = null }) => [sessionId, roundId];

export const getLastUndoStep = (sql, owner) =>
  sql.getFirst(
    `SELECT * FROM undo_steps WHERE ${OWNER_CONDITION} ORDER BY id DESC LIMIT 1`,
    getOwnerParams(owner),
  );

export const hasUndoStep = async (sql, owner) => (await getLastUndoStep(sql, owner)) !== null;

/** Records the state of a row before a tap. `previousRow` is null when the tap inserted it. */
export const pushUndoStep = (sql, owner, { changedRowId, previousRow }) =>
  sql.insertRow(TABLES.UNDO_STEPS, {
    ...owner,
    changedRowId,
    previousRow: previousRow && JSON.stringify(previousRow),
  });

/** Reverts the latest step in `table`. Returns `{ rowId, row }`, or null if there is no step. */
export const revertLastUndoStep = async (sql, owner, table) => {
  const step = await getLastUndoStep(sql, owner);
  if (step === null) return null;

  const row = JSON.parse(step.previousRow);
  await sql.deleteRow(table, step.changedRowId);
  if (row !== null) await sql.insertRow(table, row);
  await sql.deleteRow(TABLES.UNDO_STEPS, step.id);
  return { rowId: step.changedRowId, row };
};

export const clearUndoSteps = (sql, owner) =>
  sql.run(`DELETE FROM undo_steps WHERE ${OWNER_CONDITION}`, getOwnerParams(owner));
