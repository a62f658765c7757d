// A row is `{ rowNumbers, header, values, label, caption, skipReason }`:
// - `rowNumbers` holds its 1-based position, as a list because an entry can span several rows;
// - `header` is the nearest header above the row, and null for a title above the first one;
// - `values` maps each of the header's fields to the row's cleaned cell;
// - `label` is the first non-blank cell;
// - `caption` is the whole text of a row that may be a title, and otherwise null;
// - `skipReason` is set on a row that cannot be an entry.
import { SHEET_LAYOUTS, SKIP_REASONS } from '../../constants/import.constants';
import { cleanCell } from './cell.helper';
import { parseClubName } from './clubName.helper';
import { findTitleDate } from './dateCell.helper';
import { matchHeader } from './header.helper';

const MAX_CAPTION_CELL_COUNT = 4;
const INTEGER_PATTERN = /^\s*\d+\s*$/;
const NUMBER_PATTERN = /^\s*-?\d+([.,]\d+)?\s*$/;
const WORD_PATTERN = /^[^a-z\d]*[a-z]/i;
const SUBHEADING_PATTERN = /^\W*(dist\w*\W*)?(dist\w*|yds?|yards?|yardas|m|met(er|re|ro)s?)\W*$/i;
const SUMMARY_WORD_PATTERN = /\b(avg|averages?|mean|median|std?\W*dev|deviation)\b/i;
// These must fill the cell, because a club can be named "Speed Max".
const SUMMARY_CELL_PATTERN =
  /^(avg|averages?|mean|median|(std?|standard)?\W*dev(iation)?|st?d|consistency|(grand |sub)?totals?|sum|count|min(imum)?|max(imum)?|yard(s|age)|handicap|hcp|si|stroke index|durchschnitt|promedio)\W*$/i;

// The fields in which a summary row may name itself, besides its first cell.
const SUMMARY_FIELDS = {
  [SHEET_LAYOUTS.SHOTS]: ['club', 'clubType', 'shotNumber', 'shotType', 'date'],
  [SHEET_LAYOUTS.HOLES]: ['hole', 'date'],
  [SHEET_LAYOUTS.ROUNDS]: ['date'],
};

const isFilled = (cell) => cell.trim() !== '';

const isSummaryText = (text = '') =>
  SUMMARY_WORD_PATTERN.test(text) || SUMMARY_CELL_PATTERN.test(text);

const isSummaryRow = ({ layout }, values, label) =>
  SUMMARY_FIELDS[layout].some((field) => isSummaryText(values[field])) ||
  (label !== values.player && label !== values.course && SUMMARY_CELL_PATTERN.test(label));

const findSkipReason = (cells, header, values, label) => {
  if (isSummaryRow(header, values, label)) return SKIP_REASONS.SUMMARY;
  // An unquoted comma inside a cell shifts every later cell into the wrong column.
  const extraCells = cells.slice(header.labels.length);
  const isShifted =
    extraCells.some((cell) => INTEGER_PATTERN.test(cell)) ||
    (extraCells.length > 0 && cells.some((cell) => cell.startsWith('"')));
  return isShifted ? SKIP_REASONS.EXTRA_CELLS : null;
};

const isCaption = (filledCells) =>
  filledCells.length === 1 ||
  (filledCells.length <= MAX_CAPTION_CELL_COUNT &&
    !filledCells.some((cell) => NUMBER_PATTERN.test(cell)));

const createRow = (cells, rowNumber, header) => {
  const filledCells = cells.filter(isFilled);
  const label = cleanCell(filledCells[0]);
  const values = {};
  for (const field in header?.columns) values[field] = cleanCell(cells[header.columns[field]]);
  return {
    rowNumbers: [rowNumber],
    header,
    values,
    label,
    caption: header === null || isCaption(filledCells) ? cleanCell(filledCells.join(' ')) : null,
    skipReason: header && findSkipReason(cells, header, values, label),
  };
};

/** A block's header may name its `club` in the first cell, and its `date` in any cell. */
const readBlockHeading = (cells) => {
  const firstCell = cleanCell(cells[0]);
  return {
    club: parseClubName(firstCell) ? firstCell : '',
    date: findTitleDate(cleanCell(cells.join(' '))),
  };
};

/** Returns `rows` and `addRow`, which takes the cells of each line in order. */
export const createRowCollector = (mainHeader) => {
  const rows = [];
  let rowCount = 0;
  let header = null;

  // Launch monitors may give each block its own header, and may put the units on a second row.
  const matchShotHeader = (cells) => {
    const carryCell = cells[header?.columns.carry];
    if (carryCell !== undefined && !WORD_PATTERN.test(carryCell)) return null;
    const isSubheading = SUBHEADING_PATTERN.test(carryCell ?? '');
    const labels = isSubheading
      ? header.labels.map((label, index) => `${label} ${cells[index] ?? ''}`)
      : cells;
    const match = matchHeader(labels);
    if (match?.layout !== SHEET_LAYOUTS.SHOTS) return null;
    return { ...(isSubheading ? header : readBlockHeading(cells)), ...match };
  };

  const matchMainHeader = (cells) =>
    cells.join() === mainHeader.labels.join() ? mainHeader : null;

  const matchRow = mainHeader.layout === SHEET_LAYOUTS.SHOTS ? matchShotHeader : matchMainHeader;

  const addRow = (cells) => {
    rowCount += 1;
    if (!cells.some(isFilled)) return;
    const match = matchRow(cells);
    if (match) header = match;
    else rows.push(createRow(cells, rowCount, header));
  };

  return { rows, addRow };
};
