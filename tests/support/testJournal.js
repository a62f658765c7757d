import { openJournalDatabase } from '../../src/services/journal.db.js';
import { createSqlConnection } from './sqlConnection';

/** Returns `{ connection, database }` in the state of a fresh install. */
export const createTestJournal = async () => {
  const connection = await createSqlConnection();
  return { connection, database: await openJournalDatabase(connection) };
};
