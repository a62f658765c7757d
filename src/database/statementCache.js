const MAX_STATEMENT_COUNT = 64;

/**
 * Returns `executeStatement(source, params, readResult)`, which reuses prepared statements. That
 * takes one call into SQLite instead of three, and those calls are most of the cost of a tap.
 * Calls must not overlap; the task queue guarantees that.
 */
export const createStatementCache = (connection) => {
  // Ordered from least to most recently used.
  const statementsBySource = new Map();

  const evictOldestStatement = async () => {
    const [[source, statement]] = statementsBySource;
    statementsBySource.delete(source);
    await statement.finalizeAsync();
  };

  return async (source, params, readResult) => {
    if (statementsBySource.size > MAX_STATEMENT_COUNT) await evictOldestStatement();
    const statement = statementsBySource.get(source) ?? (await connection.prepareAsync(source));
    statementsBySource.delete(source);
    try {
      const result = await readResult(await statement.executeAsync(params));
      statementsBySource.set(source, statement);
      return result;
    } catch (error) {
      // Finalizing a failed statement reports its error a second time.
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  };
};
