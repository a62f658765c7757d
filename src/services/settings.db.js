import { TABLES } from '../constants/tables.constants';

export const SETTINGS_ROW_ID = 1;

export const getSettings = (sql) => sql.getRow(TABLES.SETTINGS, SETTINGS_ROW_ID);

export const updateSettings = (database, changes) =>
  database.write([TABLES.SETTINGS], (sql) =>
    sql.updateRow(TABLES.SETTINGS, SETTINGS_ROW_ID, changes),
  );
