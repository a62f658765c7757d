import { EXPORT_FILE_NAMES } from '../constants/files.constants';
import { TABLES } from '../constants/tables.constants';
import {
  addRoundTotals,
  createBallColumns,
  formatCsvHeader,
  formatCsvRows,
  ROUND_COLUMNS,
  SESSION_COLUMNS,
} from '../helpers/csvExport.helper';
import { selectRounds } from './roundQueries.db.js';
import { getSettings } from './settings.db.js';
import { countRows, createProgressCounter, scanPages } from './tableScan.db.js';

// Small pages bound memory and let the screen update between them.
const ROW_PAGE_SIZE = 1000;
const ROUND_PAGE_SIZE = 50;

const EXPORTED_TABLES = [TABLES.ROUNDS, TABLES.SESSIONS, TABLES.SHOTS, TABLES.PUTTS];

const getRoundPage = async (sql, afterId) =>
  (await selectRounds(sql, 'WHERE id > ? ORDER BY id LIMIT ?', [afterId, ROUND_PAGE_SIZE])).map(
    addRoundTotals,
  );

const getSessionPage = (sql, afterId) =>
  sql.getAll('SELECT * FROM sessions WHERE id > ? ORDER BY id LIMIT ?', [afterId, ROW_PAGE_SIZE]);

const getShotPage = (sql, afterId) =>
  sql.getAll(
    `SELECT 'shot' AS kind, shots.*, playedOn, type, clubs.name AS clubName
     FROM shots JOIN sessions ON sessions.id = sessionId LEFT JOIN clubs ON clubs.id = clubId
     WHERE shots.id > ? ORDER BY shots.id LIMIT ?`,
    [afterId, ROW_PAGE_SIZE],
  );

const getPuttPage = (sql, afterId) =>
  sql.getAll(
    `SELECT 'putt' AS kind, putts.*, playedOn, type
     FROM putts JOIN sessions ON sessions.id = sessionId
     WHERE putts.id > ? ORDER BY putts.id LIMIT ?`,
    [afterId, ROW_PAGE_SIZE],
  );

/** Writes the three CSV files from one consistent snapshot of the journal. */
export const writeExportFiles = (database, files, onProgress) =>
  database.read(async (sql) => {
    const advanceProgress = createProgressCounter(
      await countRows(sql, EXPORTED_TABLES),
      onProgress,
    );

    const writeFile = async (fileName, columns, pageReaders) => {
      files.createFile(fileName);
      files.appendText(fileName, formatCsvHeader(columns));
      const appendRows = (rows) => {
        files.appendText(fileName, formatCsvRows(columns, rows));
        advanceProgress(rows.length);
      };
      for (const getPage of pageReaders) {
        await scanPages((afterId) => getPage(sql, afterId), appendRows);
      }
    };

    await writeFile(EXPORT_FILE_NAMES.rounds, ROUND_COLUMNS, [getRoundPage]);
    await writeFile(EXPORT_FILE_NAMES.sessions, SESSION_COLUMNS, [getSessionPage]);
    await writeFile(EXPORT_FILE_NAMES.shots, createBallColumns(await getSettings(sql)), [
      getShotPage,
      getPuttPage,
    ]);
  });
