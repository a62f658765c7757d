import { HOLES_PER_NINE } from '../constants/rounds.constants';
import { ROUND_TABLES, TABLES } from '../constants/tables.constants';
import { applyHoleTap } from '../helpers/holeEntry.helper';
import { getNineHoles, isNine, isTotalOnly } from '../helpers/round.helper';
import { holeSchema, roundSchema } from '../schemas/round.schema';
import { getRound } from './roundQueries.db.js';
import { clearUndoSteps } from './undo.db.js';

const insertHoles = async (sql, roundId, holes) => {
  await sql.insertRows(
    TABLES.HOLES,
    holes.map((hole) => ({ roundId, ...holeSchema.parse(hole) })),
  );
};

/** Inserts a round with its `holes` in the caller's transaction and returns its id. */
export const insertRound = async (sql, { holes, startedAt, completedAt, ...details }) => {
  const round = roundSchema.parse(details);
  const roundId = await sql.insertRow(TABLES.ROUNDS, {
    ...round,
    currentHole: round.firstHole,
    startedAt,
    completedAt,
  });
  await insertHoles(sql, roundId, holes);
  return roundId;
};

/** Starts a round and returns its id. A total-only round is complete at once. */
export const startRound = (database, details, holes) =>
  database.write(ROUND_TABLES, (sql) => {
    const startedAt = Date.now();
    return insertRound(sql, {
      ...details,
      holes,
      startedAt,
      completedAt: isTotalOnly(details) ? startedAt : null,
    });
  });

const replaceRound = async (sql, storedRound, details, holes) => {
  const { id: roundId, currentHole } = storedRound;
  const round = roundSchema.parse(details);
  await sql.updateRow(TABLES.ROUNDS, roundId, {
    ...round,
    currentHole: holes.some(({ number }) => number === currentHole) ? currentHole : round.firstHole,
  });
  await sql.run('DELETE FROM holes WHERE roundId = ?', [roundId]);
  await insertHoles(sql, roundId, holes);
  await clearUndoSteps(sql, { roundId });
};

/** Saves edited details and pars. Switching a nine between front and back carries its scores. */
export const updateRound = (database, roundId, details, holeLayout) =>
  database.write(ROUND_TABLES, async (sql) => {
    const storedRound = await getRound(sql, roundId);
    const numberOffset =
      isNine(storedRound) && isNine(details) ? details.firstHole - storedRound.firstHole : 0;
    const holes = holeLayout.map(({ number, par }) => {
      const storedHole = storedRound.holes.find((hole) => hole.number + numberOffset === number);
      return storedHole ? { ...applyHoleTap(storedHole, 'par', par), number } : { number, par };
    });
    await replaceRound(sql, storedRound, details, holes);
  });

/** Completes a round. With `keptNine`, an 18 first becomes that nine and its rating is halved. */
export const completeRound = (database, roundId, keptNine) =>
  database.write(ROUND_TABLES, async (sql) => {
    if (keptNine) {
      const round = await getRound(sql, roundId);
      const details = { ...round, holeCount: HOLES_PER_NINE, firstHole: keptNine.firstHole };
      await replaceRound(sql, round, details, getNineHoles(round.holes, keptNine));
    }
    await sql.updateRow(TABLES.ROUNDS, roundId, { completedAt: Date.now() });
    await clearUndoSteps(sql, { roundId });
  });

export const deleteRound = (database, roundId) =>
  database.write(ROUND_TABLES, (sql) => sql.deleteRow(TABLES.ROUNDS, roundId));
