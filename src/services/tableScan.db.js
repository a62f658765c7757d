/** Returns the total number of rows in `tables`. */
export const countRows = async (sql, tables) => {
  const counts = tables.map((table) => `(SELECT count(*) FROM ${table})`);
  return (await sql.getFirst(`SELECT ${counts.join(' + ')} AS rowCount`)).rowCount;
};

/** Calls `onPage(rows)` for each page of `getPage(afterId)`, which returns rows in `id` order. */
export const scanPages = async (getPage, onPage) => {
  let rows = await getPage(0);
  while (rows.length > 0) {
    onPage(rows);
    rows = await getPage(rows.at(-1).id);
  }
};

/**
 * Returns `advance(count)`, which reports the 0–1 share of `totalCount` reached to `onProgress`.
 */
export const createProgressCounter = (totalCount, onProgress) => {
  let doneCount = 0;
  return (count) => {
    doneCount += count;
    onProgress(doneCount / totalCount);
  };
};
