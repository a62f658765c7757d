// A receipt records what one import changed, so that it can be undone.
import { TABLES } from '../constants/tables.constants';
import { getLocalMidnight } from '../helpers/day.helper';
import { insertRound } from './rounds.db.js';
import { getBag, insertImportedShots } from './shotImport.db.js';
import { createProgressCounter } from './tableScan.db.js';

// In deletion order. Holes are deleted with their round.
const APPENDED_TABLES = [TABLES.SHOTS, TABLES.SESSIONS, TABLES.ROUNDS, TABLES.CLUBS];
const CHANGED_TABLES = [...APPENDED_TABLES, TABLES.HOLES, TABLES.CLUB_ALIASES];

// Ids only grow, so the rows of one transaction lie between the last ids before and after it.
const getLastIds = (sql) => {
  const columns = APPENDED_TABLES.map(
    (table) => `(SELECT coalesce(max(id), 0) FROM ${table}) AS ${table}`,
  );
  return sql.getFirst(`SELECT ${columns.join(', ')}`);
};

const insertImportedRounds = async (sql, { rounds }, advanceProgress) => {
  // Goals treat the rounds that share a completedAt as one event.
  const completedAt = Date.now();
  for (const { isFinished, ...round } of rounds) {
    await insertRound(sql, {
      ...round,
      startedAt: getLocalMidnight(round.playedOn).getTime(),
      completedAt: isFinished ? completedAt : null,
    });
    advanceProgress(1);
  }
};

/** Writes a plan in one transaction and returns its receipt. */
export const applyImport = (database, { source, changes }, onProgress) =>
  database.write(CHANGED_TABLES, async (sql) => {
    const previousBag = await getBag(sql);
    const previousLastIds = await getLastIds(sql);
    const insertEntries = source.hasShots ? insertImportedShots : insertImportedRounds;
    await insertEntries(sql, changes, createProgressCounter(changes.newCount, onProgress));
    return {
      previousBag,
      previousLastIds,
      previousSessions: (changes.sessions ?? []).flatMap((session) => session.storedSession ?? []),
      lastIds: await getLastIds(sql),
    };
  });

const restoreBag = async (sql, { clubs, aliases }) => {
  await sql.run(
    `UPDATE clubs SET sortOrder = previous.value ->> 'sortOrder'
     FROM json_each(?) AS previous WHERE clubs.id = previous.value ->> 'id'`,
    [JSON.stringify(clubs)],
  );
  await sql.run('DELETE FROM club_aliases');
  await sql.insertRows(TABLES.CLUB_ALIASES, aliases);
};

/** Reverts the import that returned `receipt`, in one transaction. */
export const revertImport = (database, receipt, onProgress) =>
  database.write(CHANGED_TABLES, async (sql) => {
    const advanceProgress = createProgressCounter(APPENDED_TABLES.length, onProgress);
    for (const table of APPENDED_TABLES) {
      await sql.run(`DELETE FROM ${table} WHERE id > ? AND id <= ?`, [
        receipt.previousLastIds[table],
        receipt.lastIds[table],
      ]);
      advanceProgress(1);
    }
    for (const { id, durationMin } of receipt.previousSessions) {
      await sql.updateRow(TABLES.SESSIONS, id, { durationMin });
    }
    await restoreBag(sql, receipt.previousBag);
  });
