import { DEFAULT_BAG } from '../../src/constants/defaults.constants';
import { ALL_TABLES, TABLES } from '../../src/constants/tables.constants';
import { openJournalDatabase } from '../../src/services/journal.db.js';
import { insertRound } from '../../src/services/rounds.db.js';
import { insertCompleteSession } from '../../src/services/sessions.db.js';
import { updateSettings } from '../../src/services/settings.db.js';
import { buildRound, buildSession } from './builders';
import { createSqlConnection } from './sqlConnection';

export const PRO_SETTINGS = { proUnlocked: true, proSource: 'purchase' };

export const getDefaultClubId = (name) => DEFAULT_BAG.findIndex((club) => club.name === name) + 1;

/**
 * Returns `{ connection, database }`: a fresh install plus the given entries. `sessions` and
 * `rounds` are builder overrides, and `clubs` maps a default club's name to its changes.
 */
export const createTestJournal = async ({
  sessions = [],
  rounds = [],
  clubs = {},
  settings,
} = {}) => {
  const connection = await createSqlConnection();
  const database = await openJournalDatabase(connection);

  await database.write(ALL_TABLES, async (sql) => {
    for (const session of sessions.map(buildSession)) {
      await insertCompleteSession(sql, {
        ...session,
        balls: session.balls.map((ball) => ({ createdAt: 0, ...ball })),
      });
    }
    for (const round of rounds) await insertRound(sql, buildRound(round));
    for (const [name, changes] of Object.entries(clubs)) {
      await sql.updateRow(TABLES.CLUBS, getDefaultClubId(name), changes);
    }
  });
  if (settings) await updateSettings(database, settings);
  return { connection, database };
};

export const dumpTables = (connection, tables = ALL_TABLES) =>
  Object.fromEntries(
    tables.map((table) => [table, connection.selectRows(`SELECT * FROM ${table}`)]),
  );

/** Returns the first column of every row of `source`. */
export const selectColumn = (connection, source) =>
  connection.selectRows(source).map((row) => Object.values(row)[0]);
