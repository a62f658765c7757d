/** Returns every club, retired ones included, in bag order. */
export const getClubs = (sql) => sql.getAll('SELECT * FROM clubs ORDER BY sortOrder');
