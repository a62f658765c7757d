import { TABLES } from '../constants/tables.constants';
import { hasChanges } from '../helpers/collection.helper';
import { applyHoleTap, describeStrokeRange, hasValidStrokes } from '../helpers/holeEntry.helper';
import { holeSchema } from '../schemas/round.schema';
import { getRound } from './roundQueries.db.js';
import {
  clearUndoSteps,
  getLastUndoStep,
  hasUndoStep,
  pushUndoStep,
  revertLastUndoStep,
} from './undo.db.js';

/** Returns the round with `canUndo`, or null if it does not exist. */
export const getScorecard = async (sql, roundId) => {
  const round = await getRound(sql, roundId);
  return round && { ...round, canUndo: await hasUndoStep(sql, { roundId }) };
};

/** Returns the hole as it was before Picked up, if that was the latest tap, or else null. */
const findHoleBeforePickUp = async (sql, hole) => {
  const step = await getLastUndoStep(sql, { roundId: hole.roundId });
  const earlierHole = step && JSON.parse(step.previousRow);
  return hole.pickedUp && earlierHole?.id === hole.id && !earlierHole.pickedUp ? earlierHole : null;
};

/**
 * Applies one tap to a stored hole. Resolves to `{ hole }`, to `{ rejection }` with a message when
 * the result would be invalid, or to `{}` when nothing changed.
 */
export const recordHoleTap = (database, holeId, field, value) =>
  database.write([TABLES.HOLES], async (sql) => {
    const previousHole = await sql.getRow(TABLES.HOLES, holeId);
    const restoredHole =
      field === 'pickedUp' ? await findHoleBeforePickUp(sql, previousHole) : null;
    const hole = restoredHole ?? applyHoleTap(previousHole, field, value);
    if (!hasValidStrokes(hole)) {
      return { rejection: { holeId, field, message: describeStrokeRange(previousHole, field) } };
    }
    if (!hasChanges(previousHole, hole)) return {};

    await sql.updateRow(TABLES.HOLES, holeId, holeSchema.parse(hole));
    await pushUndoStep(
      sql,
      { roundId: hole.roundId },
      { changedRowId: holeId, previousRow: previousHole },
    );
    return { hole };
  });

/** Resolves to `{ hole, canUndo }`, or to null when there is nothing to undo. */
export const undoHoleTap = (database, roundId) =>
  database.write([TABLES.HOLES], async (sql) => {
    const reverted = await revertLastUndoStep(sql, { roundId }, TABLES.HOLES);
    return reverted && { hole: reverted.row, canUndo: await hasUndoStep(sql, { roundId }) };
  });

export const clearScorecardUndo = (database, roundId) =>
  database.write([TABLES.UNDO_STEPS], (sql) => clearUndoSteps(sql, { roundId }));

export const saveCurrentHole = (database, roundId, currentHole) =>
  database.write([TABLES.ROUNDS], (sql) => sql.updateRow(TABLES.ROUNDS, roundId, { currentHole }));
