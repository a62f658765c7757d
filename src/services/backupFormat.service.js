// A backup is JSON Lines: a header, pages of rows, then an end marker. Reading it a line at a time
// bounds memory and keeps the screen responsive.
import { BACKUP_FORMAT, BACKUP_VERSION } from '../constants/files.constants';
import { FileError } from '../helpers/fileError.helper';
import { BACKUP_ROW_SCHEMAS, backupHeaderSchema, backupPageSchema } from '../schemas/backup.schema';

const LINE_FEED_BYTE = 0x0a;
const MAX_HEADER_BYTE_COUNT = 10_000;
const HEADER_PREFIX = `{"format":"${BACKUP_FORMAT}"`;

const FOREIGN_MESSAGE = 'This file isn’t a Strikebook backup.';
const TRUNCATED_MESSAGE =
  'This backup is incomplete: its end is missing. Try copying it to this phone again.';
const NEWER_MESSAGE =
  'This backup was made by a newer version of Strikebook. Update the app, then try again.';

export const createDamageError = (cause) =>
  new FileError(`This backup is damaged: ${cause}. Your journal hasn’t changed.`);

const formatLine = (value) => `${JSON.stringify(value)}\n`;

export const formatBackupHeader = (fields) =>
  formatLine(
    backupHeaderSchema.parse({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...fields }),
  );

export const formatBackupPage = (table, rows) =>
  formatLine({ table, columns: Object.keys(rows[0]), rows: rows.map(Object.values) });

export const BACKUP_END_LINE = formatLine({ end: true });

const splitLines = (bytes) => {
  const lines = [];
  for (let start = 0; start < bytes.length;) {
    const lineFeedIndex = bytes.indexOf(LINE_FEED_BYTE, start);
    const end = lineFeedIndex === -1 ? bytes.length : lineFeedIndex;
    // A line of at most one byte is blank, or the carriage return of a blank line.
    if (end - start > 1) lines.push(bytes.subarray(start, end));
    start = end + 1;
  }
  return lines;
};

/** Returns undefined if `lineBytes` is not valid UTF-8 JSON. */
const parseLine = (lineBytes) => {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(lineBytes));
  } catch {
    return undefined;
  }
};

/** Checks the header and the end marker. Returns `{ header, pageLines }` or throws a FileError. */
export const openBackup = (bytes) => {
  if (
    !new TextDecoder().decode(bytes.subarray(0, MAX_HEADER_BYTE_COUNT)).startsWith(HEADER_PREFIX)
  ) {
    throw new FileError(FOREIGN_MESSAGE);
  }

  const lines = splitLines(bytes);
  const rawHeader = parseLine(lines[0]);
  if (rawHeader?.version > BACKUP_VERSION) throw new FileError(NEWER_MESSAGE);
  if (parseLine(lines.at(-1))?.end !== true) throw new FileError(TRUNCATED_MESSAGE);

  const { data: header } = backupHeaderSchema.safeParse(rawHeader);
  if (!header) throw createDamageError('its first line can’t be read');
  return { header, pageLines: lines.slice(1, -1) };
};

/** Returns the validated `{ table, rows }` of one page, or throws a FileError. */
export const parseBackupPage = (lineBytes, lineNumber) => {
  const { data: page } = backupPageSchema.safeParse(parseLine(lineBytes));
  if (!page) throw createDamageError(`line ${lineNumber} can’t be read`);

  const rows = page.rows.map((values) => {
    const row = Object.fromEntries(page.columns.map((column, index) => [column, values[index]]));
    const { data } = BACKUP_ROW_SCHEMAS[page.table].safeParse(row);
    if (!data) {
      throw createDamageError(
        `one of the ${page.table.replace('_', ' ')} on line ${lineNumber} has an impossible value`,
      );
    }
    return data;
  });
  return { table: page.table, rows };
};
