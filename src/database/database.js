import { createChangeNotifier } from './changeNotifier';
import { migrateSchema } from './migrate';
import { createSqlExecutor } from './sqlExecutor';
import { createTaskQueue } from './taskQueue';
import { runTransaction } from './transaction';

// synchronous = FULL makes each commit durable across a power loss in WAL mode.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 3000;
  PRAGMA cache_size = -8000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
`;

/** Migrates `connection` and returns the database API. All work on it runs through one queue. */
export const initializeDatabase = async (connection) => {
  // journal_mode writes to the file, so it is set only after the schema version is accepted.
  await migrateSchema(connection);
  await connection.execAsync(CONNECTION_PRAGMAS);

  const sql = createSqlExecutor(connection);
  const enqueue = createTaskQueue();
  const { subscribe, notify } = createChangeNotifier();

  /** Runs `query(sql)`. No write interleaves with its statements. */
  const read = (query) => enqueue(() => query(sql));

  /** Runs `mutation(sql)` in a transaction, then notifies the subscribers of `changedTables`. */
  const write = async (changedTables, mutation) => {
    const result = await enqueue(() => runTransaction(connection, () => mutation(sql)));
    notify(changedTables);
    return result;
  };

  return { read, write, subscribe };
};
