/** Runs `task` in a transaction and returns its result. Any failure rolls back and is rethrown. */
export const runTransaction = async (connection, task) => {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on errors such as SQLITE_FULL. ROLLBACK then fails, and that
    // failure must not mask `error`.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
};
