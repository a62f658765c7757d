import { splitIntoChunks } from '../helpers/collection.helper';
import { createStatementCache } from './statementCache';

// Keeps a statement under SQLite's limit of 32,766 bound values.
const INSERT_BATCH_SIZE = 500;

// SQLite stores booleans as 0 and 1. Result columns with these names are converted back.
const BOOLEAN_COLUMNS = [
  'complete',
  'greensideBunker',
  'made',
  'onTarget',
  'pickedUp',
  'retired',
  'archived',
  'proUnlocked',
  'reminderEnabled',
];

const decodeRow = (row) => {
  for (const column of BOOLEAN_COLUMNS) {
    if (typeof row[column] === 'number') row[column] = row[column] === 1;
  }
  return row;
};

/** Returns "?, ?, ?" with one placeholder for each of `values`. */
export const createPlaceholders = (values) => values.map(() => '?').join(', ');

/**
 * Wraps an expo-sqlite connection in the calls that the `*.db.js` services use.
 * Table and column names are interpolated, so they must come from code or from a zod schema's
 * output. Values are always bound.
 */
export const createSqlExecutor = (connection) => {
  const executeStatement = createStatementCache(connection);

  const run = (source, params = []) => executeStatement(source, params, (result) => result);

  const getAll = async (source, params = []) =>
    (await executeStatement(source, params, (result) => result.getAllAsync())).map(decodeRow);

  const getFirst = async (source, params) => (await getAll(source, params))[0] ?? null;

  const insertBatch = (table, rows) => {
    const columns = Object.keys(rows[0]);
    const tuple = `(${createPlaceholders(columns)})`;
    return run(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${rows.map(() => tuple).join(', ')}`,
      rows.flatMap((row) => columns.map((column) => row[column])),
    );
  };

  /** Inserts any number of `rows`, which share the same keys. */
  const insertRows = async (table, rows) => {
    for (const batch of splitIntoChunks(rows, INSERT_BATCH_SIZE)) await insertBatch(table, batch);
  };

  /** Inserts `row` and returns its id. */
  const insertRow = async (table, row) => (await insertBatch(table, [row])).lastInsertRowId;

  const updateRow = (table, id, changes) => {
    const assignments = Object.keys(changes).map((column) => `${column} = ?`);
    return run(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
      ...Object.values(changes),
      id,
    ]);
  };

  const getRow = (table, id) => getFirst(`SELECT * FROM ${table} WHERE id = ?`, [id]);

  const deleteRow = (table, id) => run(`DELETE FROM ${table} WHERE id = ?`, [id]);

  return { run, getAll, getFirst, getRow, insertRow, insertRows, updateRow, deleteRow };
};
