import {
  DEFAULT_BAG,
  DEFAULT_SETTINGS,
  DEFAULT_WEEKLY_TARGET,
} from '../constants/defaults.constants';
import { ALL_TABLES, JOURNAL_TABLES, TABLES } from '../constants/tables.constants';
import { initializeDatabase } from '../database/database';
import { getSettings, SETTINGS_ROW_ID } from './settings.db.js';

/** Inserts the bag and the weekly target of a fresh install. */
const insertDefaultRows = async (sql) => {
  await sql.insertRow(TABLES.WEEKLY_TARGETS, DEFAULT_WEEKLY_TARGET);
  await sql.insertRows(
    TABLES.CLUBS,
    DEFAULT_BAG.map((club, index) => ({ ...club, sortOrder: index })),
  );
};

/** Returns the database API for `connection`, with the default rows inserted on first launch. */
export const openJournalDatabase = async (connection) => {
  const database = await initializeDatabase(connection);
  if ((await database.read(getSettings)) === null) {
    await database.write(ALL_TABLES, async (sql) => {
      await sql.insertRow(TABLES.SETTINGS, { id: SETTINGS_ROW_ID, ...DEFAULT_SETTINGS });
      await insertDefaultRows(sql);
    });
  }
  return database;
};

/** Empties every table except settings, in the caller's transaction. */
export const deleteJournalRows = async (sql) => {
  for (const table of JOURNAL_TABLES.toReversed()) await sql.run(`DELETE FROM ${table}`);
};

/** Returns the journal to a fresh install. The Pro columns of settings are kept. */
export const resetJournal = (database) =>
  database.write(ALL_TABLES, async (sql) => {
    await deleteJournalRows(sql);
    await insertDefaultRows(sql);
    await sql.updateRow(TABLES.SETTINGS, SETTINGS_ROW_ID, DEFAULT_SETTINGS);
  });
