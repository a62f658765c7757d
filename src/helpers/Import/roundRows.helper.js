// A round draft is `{ rowNumbers, player, dateText, values, holes }`, before any validation.
// `values` and each hole's `values` map a field to the text of its cell.
import { SHEET_LAYOUTS, SKIP_REASONS } from '../../constants/import.constants';
import { HOLES_PER_NINE, HOLES_PER_ROUND } from '../../constants/rounds.constants';
import { createRange } from '../collection.helper';
import { isSameCourse } from '../course.helper';
import { getCompactKey, memoizeParser, parseNumberCell } from './cell.helper';
import { splitDateTime } from './dateCell.helper';
import { HOLE_FIELDS } from './header.helper';
import { resolveTeeColumn } from './holeCells.helper';
import { createRowNote } from './rowNote.helper';

const HOLE_NUMBERS = createRange(1, HOLES_PER_ROUND);
const IDENTITY_FIELDS = ['date', 'course', 'club', 'player', 'roundId'];
const HOLE_SCORE_FIELDS = ['date', 'course', 'player', 'roundId', 'hole', 'score'];
const NINE_FIELDS = ['roundScore', 'tees', 'rating'];
const PAR_LABEL_PATTERN = /^par:?$/i;

const createDraft = ({ rowNumbers, values }, holes) => ({
  rowNumbers: [...rowNumbers],
  player: values.player ?? '',
  dateText: splitDateTime(values.date).dateText,
  values: {
    ...values,
    // In a sheet of rounds, a club is the place played.
    course: values.course ?? values.club ?? '',
    tees: values.tees ?? '',
  },
  holes,
});

const isParRow = ({ label, values }) =>
  [label, values.player, values.date, values.shotType].some((text) => PAR_LABEL_PATTERN.test(text));

const appliesToRow = (parRow, { values }) => {
  const { course = '' } = parRow.values;
  return course === '' || PAR_LABEL_PATTERN.test(course) || isSameCourse(course, values.course);
};

const readHoleColumns = (row, parRow) =>
  HOLE_NUMBERS.filter((number) => `score${number}` in row.values).map((number) => {
    const values = Object.fromEntries(
      HOLE_FIELDS.map((field) => [field, row.values[`${field}${number}`]]),
    );
    values.par ||= parRow?.values[`score${number}`];
    return { number, rowNumbers: row.rowNumbers, values: resolveTeeColumn(values) };
  });

/** A row labelled "Par" gives the pars of the rounds below it. */
const readRowPerRound = (rows) => {
  const drafts = [];
  let parRow = null;
  for (const row of rows) {
    if (isParRow(row)) {
      parRow = row;
    } else {
      const { score, roundScore, total } = row.values;
      const values = { ...row.values, roundScore: score || roundScore || total };
      const holes = readHoleColumns(row, parRow && appliesToRow(parRow, row) ? parRow : null);
      drafts.push(createDraft({ ...row, values }, holes));
    }
  }
  return drafts;
};

/** True when `hole` belongs to the round `draft`, and not to a second round or a second nine. */
const continuesRound = (draft, { number, values }) => {
  if (draft.holes.some((hole) => hole.number === number)) return false;
  if (draft.holes.length !== HOLES_PER_NINE) return true;

  const differsFromFirstNine = (field) => {
    const texts = draft.holes.map((hole) => hole.values[field]).filter(Boolean);
    const keys = new Set(texts.map(getCompactKey));
    return values[field] && keys.size === 1 && !keys.has(getCompactKey(values[field]));
  };
  return (
    parseNumberCell(values.holeCount) !== HOLES_PER_NINE && !NINE_FIELDS.some(differsFromFirstNine)
  );
};

const readRowPerHole = (rows) => {
  const getKey = memoizeParser(getCompactKey);
  const latestDraftsByKey = new Map();
  const drafts = [];
  let previousValues = {};

  for (const { rowNumbers, values: ownValues } of rows) {
    const number = parseNumberCell(ownValues.hole);
    const values = resolveTeeColumn(ownValues);
    // Some sheets name the round on its first hole only.
    if (!values.date && number > parseNumberCell(previousValues.hole)) {
      for (const field of IDENTITY_FIELDS) values[field] ||= previousValues[field];
    }
    previousValues = values;

    const hole = { number, rowNumbers, values };
    const next = createDraft(hole, [hole]);
    const key = [
      next.dateText,
      ...[next.player, next.values.course, values.roundId ?? ''].map(getKey),
    ].join('|');
    const draft = latestDraftsByKey.get(key);
    if (draft && continuesRound(draft, hole)) {
      draft.rowNumbers.push(...rowNumbers);
      draft.holes.push(hole);
    } else {
      latestDraftsByKey.set(key, next);
      drafts.push(next);
    }
  }
  return drafts;
};

/** A total with no hole scores is for as many holes as the `draft` has rows for. */
const addHoleCount = (draft) => {
  const { values, holes } = draft;
  if ('score' in values || values.holeCount || holes.length === 1) return draft;
  return { ...draft, values: { ...values, holeCount: String(holes.length) } };
};

/** True when `values` is another shot on the hole that `previousValues` has scored. */
const repeatsScore = (values, previousValues) =>
  'shotNumber' in values &&
  HOLE_SCORE_FIELDS.every((field) => values[field] === previousValues[field]);

/** Returns `{ drafts, skippedRows }` for a sheet of holes or of rounds, in file order. */
export const readRoundSheet = ({ layout, rows }) => {
  const isRowPerHole = layout === SHEET_LAYOUTS.HOLES;
  const usableRows = [];
  const skippedRows = [];
  let previousValues = {};
  for (const row of rows.filter(({ header }) => header !== null)) {
    if (row.skipReason) skippedRows.push(createRowNote(row, row.skipReason));
    else if (isRowPerHole && !HOLE_NUMBERS.includes(parseNumberCell(row.values.hole))) {
      skippedRows.push(createRowNote(row, SKIP_REASONS.INVALID_HOLE, row.values.hole));
    } else if (isRowPerHole && repeatsScore(row.values, previousValues)) {
      skippedRows.push(createRowNote(row, SKIP_REASONS.REPEATED_SCORE));
    } else usableRows.push(row);
    previousValues = row.values;
  }
  const drafts = isRowPerHole
    ? readRowPerHole(usableRows).map(addHoleCount)
    : readRowPerRound(usableRows);
  return { drafts, skippedRows };
};
