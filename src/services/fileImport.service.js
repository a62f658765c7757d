// A source is a file that has been read: its `entries` (shots or round drafts), its `skippedRows`
// and the `questions` that it cannot settle.
import { SHEET_LAYOUTS, UNNAMED_CLUB } from '../constants/import.constants';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_NAME_COUNT } from '../constants/limits.constants';
import { assertFileSize, FileError } from '../helpers/fileError.helper';
import { addFileClubs } from '../helpers/Import/clubMatch.helper';
import {
  analyzeDates,
  createPlayerQuestion,
  UNIT_QUESTION,
} from '../helpers/Import/question.helper';
import { readRoundSheet } from '../helpers/Import/roundRows.helper';
import { readSheetInChunks } from '../helpers/Import/sheet.helper';
import { readLaunchRows } from '../helpers/launchImport.helper';

const CONTROL_CHARACTER_PATTERN = /[\0-\x08]/;

const ENCODING_MESSAGE =
  'This file is a workbook, or text that Strikebook can’t read. Open it in your spreadsheet, save it as CSV UTF-8 and choose that file.';
const COLUMNS_MESSAGE =
  'This file doesn’t have the columns Strikebook needs. Shots need Club and Carry, with a row for each shot. Rounds need Date and Score, or Hole and Score, or a column for each hole.';
const EMPTY_MESSAGE = 'This file has no shots or rounds in it.';

const decodeText = (bytes) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileError(ENCODING_MESSAGE);
  }
};

const describeUnusableText = (text) => {
  if (text.trim() === '') return EMPTY_MESSAGE;
  return CONTROL_CHARACTER_PATTERN.test(text) ? ENCODING_MESSAGE : COLUMNS_MESSAGE;
};

const assertNameCount = (names, subject) => {
  if (new Set(names).size > MAX_IMPORT_NAME_COUNT) {
    throw new FileError(
      `This file names more than ${MAX_IMPORT_NAME_COUNT} ${subject}s. Check its ${subject} column.`,
    );
  }
};

const readShotEntries = (sheet) => {
  const namedClubResult = readLaunchRows(sheet.rows);
  const { unit, shots, skippedRows } =
    namedClubResult.shots.length > 0 ? namedClubResult : readLaunchRows(sheet.rows, UNNAMED_CLUB);
  assertNameCount(
    shots.map((shot) => shot.club + shot.clubType),
    'club',
  );
  return { unit, entries: addFileClubs(shots), skippedRows };
};

const readRoundEntries = (sheet) => {
  const { drafts, skippedRows } = readRoundSheet(sheet);
  return { unit: null, entries: drafts, skippedRows };
};

/** Returns the source in the picked `file`, or throws a FileError. */
export const readImportFile = async (file, onProgress) => {
  assertFileSize(file, MAX_IMPORT_MEGABYTES);
  const text = decodeText(await file.readBytes());
  const sheet = await readSheetInChunks(text, onProgress);
  if (sheet === null) throw new FileError(describeUnusableText(text));

  const hasShots = sheet.layout === SHEET_LAYOUTS.SHOTS;
  const { unit, entries, skippedRows } = hasShots
    ? readShotEntries(sheet)
    : readRoundEntries(sheet);
  if (entries.length + skippedRows.length === 0) throw new FileError(EMPTY_MESSAGE);
  assertNameCount(
    entries.map((entry) => entry.player),
    'player',
  );

  const { question: dateOrderQuestion, ...dates } = analyzeDates(entries);
  const needsUnit = hasShots && unit === null && entries.length > 0;
  const questions = [createPlayerQuestion(entries), dateOrderQuestion, needsUnit && UNIT_QUESTION];
  return {
    fileName: file.name,
    hasShots,
    unit,
    entries,
    skippedRows,
    questions: questions.filter(Boolean),
    ...dates,
  };
};
