import { MAX_BACKUP_MEGABYTES } from '../constants/limits.constants';
import { ALL_TABLES, TABLES } from '../constants/tables.constants';
import { sumBy } from '../helpers/collection.helper';
import { getLocalDay } from '../helpers/day.helper';
import { assertFileSize } from '../helpers/fileError.helper';
import { buildSearchText } from '../helpers/search.helper';
import { BACKUP_TABLES } from '../schemas/backup.schema';
import {
  BACKUP_END_LINE,
  createDamageError,
  formatBackupHeader,
  formatBackupPage,
  openBackup,
  parseBackupPage,
} from './backupFormat.service';
import { deleteJournalRows } from './journal.db.js';
import { getSettings, SETTINGS_ROW_ID } from './settings.db.js';
import { countRows, createProgressCounter, scanPages } from './tableScan.db.js';

const PAGE_SIZE = 500;
const FIRST_PAGE_LINE_NUMBER = 2;

export const getRowCounts = async (sql) => {
  const rowCounts = {};
  for (const table of BACKUP_TABLES) rowCounts[table] = await countRows(sql, [table]);
  return rowCounts;
};

const sumRowCounts = (rowCounts) => sumBy(Object.values(rowCounts), (count) => count);

// searchText is derived, so it is left out of the file and rebuilt on restore.
const removeSearchText = ({ searchText, ...session }) => session;
const addSearchText = (session) => ({ ...session, searchText: buildSearchText(session) });

/** Writes a backup from one consistent snapshot and returns its file name. */
export const writeBackupFile = (database, files, onProgress) =>
  database.read(async (sql) => {
    const createdAt = Date.now();
    const fileName = `strikebook-backup-${getLocalDay(createdAt)}.jsonl`;
    const rowCounts = await getRowCounts(sql);
    const advanceProgress = createProgressCounter(sumRowCounts(rowCounts), onProgress);

    files.createFile(fileName);
    files.appendText(
      fileName,
      formatBackupHeader({ createdAt, rowCounts, settings: await getSettings(sql) }),
    );
    for (const table of BACKUP_TABLES) {
      const getPage = (afterId) =>
        sql.getAll(`SELECT rowid AS id, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?`, [
          afterId,
          PAGE_SIZE,
        ]);
      await scanPages(getPage, (rows) => {
        files.appendText(
          fileName,
          formatBackupPage(table, table === TABLES.SESSIONS ? rows.map(removeSearchText) : rows),
        );
        advanceProgress(rows.length);
      });
    }
    files.appendText(fileName, BACKUP_END_LINE);
    return fileName;
  });

export const readBackupFile = async (file) => {
  assertFileSize(file, MAX_BACKUP_MEGABYTES);
  return openBackup(await file.readBytes());
};

const insertPage = async (sql, { table, rows }, lineNumber) => {
  try {
    await sql.insertRows(table, table === TABLES.SESSIONS ? rows.map(addSearchText) : rows);
  } catch (error) {
    if (!/constraint failed/i.test(error.message)) throw error;
    throw createDamageError(
      `an entry on line ${lineNumber} is repeated or belongs to one that is missing`,
    );
  }
};

const assertCompleteJournal = async (sql, expectedCounts) => {
  const rowCounts = await getRowCounts(sql);
  const brokenRound = await sql.getFirst(`
    SELECT id FROM rounds WHERE iif(totalScore IS NULL, holeCount, 0) <> (
      SELECT count(*) FROM holes
      WHERE roundId = rounds.id AND number - firstHole BETWEEN 0 AND holeCount - 1
    ) LIMIT 1`);
  const hasCountMismatch = BACKUP_TABLES.some(
    (table) => rowCounts[table] !== expectedCounts[table],
  );
  if (hasCountMismatch || brokenRound !== null || rowCounts[TABLES.WEEKLY_TARGETS] === 0) {
    throw createDamageError('some of its entries are missing');
  }
};

/** Replaces the journal with `backup` in one transaction. */
export const restoreBackup = (database, { header, pageLines }, onProgress) =>
  database.write(ALL_TABLES, async (sql) => {
    const advanceProgress = createProgressCounter(sumRowCounts(header.rowCounts), onProgress);
    await deleteJournalRows(sql);
    for (const [index, lineBytes] of pageLines.entries()) {
      const lineNumber = FIRST_PAGE_LINE_NUMBER + index;
      const page = parseBackupPage(lineBytes, lineNumber);
      await insertPage(sql, page, lineNumber);
      advanceProgress(page.rows.length);
    }
    await assertCompleteJournal(sql, header.rowCounts);
    await sql.updateRow(TABLES.SETTINGS, SETTINGS_ROW_ID, header.settings);
  });
