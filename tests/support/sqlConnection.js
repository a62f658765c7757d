import initSqlJs from 'sql.js';

const convertParams = (params) => params.map((value) => value ?? null);

// Resolves on a later macrotask, as a call into the native module does.
const waitForNextTask = () => new Promise((resolve) => setImmediate(resolve));

/**
 * Returns real SQLite (sql.js) behind the expo-sqlite calls that the app uses. A statement throws,
 * without running, when `connection.shouldFail(source)` returns true.
 */
export const createSqlConnection = async () => {
  const { Database } = await initSqlJs();
  const sqlite = new Database();

  const selectRows = (source, params = []) => {
    const statement = sqlite.prepare(source, convertParams(params));
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  };

  const executeStatement = (source, params) => {
    const rows = selectRows(source, params);
    const [{ lastInsertRowId }] = selectRows('SELECT last_insert_rowid() AS lastInsertRowId');
    return { lastInsertRowId, getAllAsync: async () => rows };
  };

  const createAsyncCall = (execute) => async (source, params) => {
    connection.pendingCallCount += 1;
    await waitForNextTask();
    connection.pendingCallCount -= 1;
    if (connection.shouldFail(source)) throw new Error(`Injected failure in statement: ${source}`);
    return execute(source, params);
  };

  const connection = {
    execAsync: createAsyncCall((source) => sqlite.exec(source)),
    prepareAsync: async (source) => ({
      executeAsync: (params) => createAsyncCall(executeStatement)(source, params),
      finalizeAsync: async () => {},
    }),
    getAllAsync: createAsyncCall(selectRows),
    selectRows,
    shouldFail: () => false,
    pendingCallCount: 0,
  };
  return connection;
};

export const failCommits = (connection) => {
  connection.shouldFail = (source) => source === 'COMMIT';
};

export const clearFailures = (connection) => {
  connection.shouldFail = () => false;
};

/** Fails the statement at `statementIndex` of the next transaction, counting BEGIN as 0. */
export const failWriteStatement = (connection, statementIndex) => {
  let currentIndex = -1;
  connection.shouldFail = (source) => {
    if (currentIndex >= 0 || source.startsWith('BEGIN')) currentIndex += 1;
    const isTarget = currentIndex === statementIndex;
    if (isTarget || source === 'COMMIT') clearFailures(connection);
    return isTarget;
  };
};
