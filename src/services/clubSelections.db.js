import { TABLES } from '../constants/tables.constants';

export const getClubSelections = (sql) =>
  sql.getAll('SELECT * FROM club_selections ORDER BY selectedAt DESC, rowid DESC');

export const saveClubSelection = (database, { clubId, practiceType, targetText, targetYd }) =>
  database.write([TABLES.CLUB_SELECTIONS], (sql) =>
    sql.run(
      `INSERT OR REPLACE INTO club_selections (clubId, practiceType, targetText, targetYd, selectedAt)
       VALUES (?, ?, ?, ?, ?)`,
      [clubId, practiceType, targetText, targetYd, Date.now()],
    ),
  );
