// A column set maps each CSV header to a function from a row to its cell value.
import { unparse } from 'papaparse';
import {
  MISS_SIDE_LABELS,
  PRACTICE_TYPE_LABELS,
  SWING_LABELS,
} from '../constants/practice.constants';
import { HOLES_PER_ROUND } from '../constants/rounds.constants';
import { createRange, sumBy } from './collection.helper';
import { findDrill } from './drill.helper';
import { scoreFullRound } from './handicap.helper';
import { computeHoleStats } from './holeStats.helper';
import { roundDecimal } from './number.helper';
import { getGrossScore, getUnscoredHoles, isNine, isRoundComplete } from './round.helper';
import { convertFromFeet, convertFromYards } from './units.helper';

// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
// papaparse's default pattern does not match multi-line text. Numbers are never escaped.
const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r]/;

const HOLE_FIELDS = {
  par: 'par',
  score: 'score',
  putts: 'putts',
  tee: 'tee',
  penalties: 'penalties',
  bunker: 'greensideBunker',
  picked_up: 'pickedUp',
};

const formatCell = (value) => {
  if (typeof value !== 'boolean') return value;
  return value ? 'yes' : 'no';
};

const formatLines = (lines) =>
  unparse(lines, { newline: LINE_END, escapeFormulae: FORMULA_PREFIX_PATTERN }) + LINE_END;

export const formatCsvHeader = (columns) => BYTE_ORDER_MARK + formatLines([Object.keys(columns)]);

export const formatCsvRows = (columns, rows) => {
  const cellReaders = Object.values(columns);
  return formatLines(rows.map((row) => cellReaders.map((readCell) => formatCell(readCell(row)))));
};

/** Adds the derived figures that `ROUND_COLUMNS` reads. */
export const addRoundTotals = (round) => {
  const hasDifferential =
    isRoundComplete(round) &&
    !isNine(round) &&
    round.rating !== null &&
    getUnscoredHoles(round.holes).length === 0;
  return {
    ...round,
    ...(hasDifferential && scoreFullRound([round])),
    stats: computeHoleStats(round.holes),
  };
};

const createStatReader = (stat, field) => (round) =>
  round.stats[stat].holeCount === 0 ? null : round.stats[stat][field];

const createHoleColumns = (number) =>
  Object.entries(HOLE_FIELDS).map(([suffix, field]) => [
    `h${number}_${suffix}`,
    (round) => round.holes[number - round.firstHole]?.[field],
  ]);

export const ROUND_COLUMNS = {
  date: (round) => round.playedOn,
  course: (round) => round.course,
  tees: (round) => round.tees,
  rating: (round) => round.rating,
  slope: (round) => round.slope,
  holes: (round) => round.holeCount,
  first_hole: (round) => round.firstHole,
  finished: isRoundComplete,
  par: (round) => sumBy(round.holes, (hole) => hole.par) || null,
  score: (round) => getGrossScore(round) || null,
  adjusted_gross: (round) => round.adjustedGross,
  differential: (round) => round.differential,
  fairways_hit: createStatReader('fairways', 'count'),
  fairway_chances: createStatReader('fairways', 'holeCount'),
  greens_in_regulation: createStatReader('greens', 'count'),
  putts: createStatReader('putts', 'count'),
  three_putts: createStatReader('threePutts', 'count'),
  scrambles: createStatReader('scrambling', 'count'),
  scramble_chances: createStatReader('scrambling', 'holeCount'),
  sand_saves: createStatReader('sandSaves', 'count'),
  sand_save_chances: createStatReader('sandSaves', 'holeCount'),
  penalties: createStatReader('penalties', 'count'),
  ...Object.fromEntries(createRange(1, HOLES_PER_ROUND).flatMap(createHoleColumns)),
};

export const SESSION_COLUMNS = {
  session: (session) => session.id,
  date: (session) => session.playedOn,
  started_at_utc: (session) => new Date(session.startedAt).toISOString(),
  practice_type: (session) => PRACTICE_TYPE_LABELS[session.type],
  drill: (session) => findDrill(session.drillId)?.name,
  finished: (session) => session.complete,
  duration_min: (session) => session.durationMin,
  rating: (session) => session.rating,
  mood: (session) => session.mood,
  energy: (session) => session.energy,
  swing_thought: (session) => session.swingThought,
  what_clicked: (session) => session.clicked,
  work_on_next: (session) => session.nextWork,
  notes: (session) => session.notes,
};

export const createBallColumns = ({ distanceUnit, puttUnit }) => {
  const convertYards = (yards) => yards && roundDecimal(convertFromYards(yards, distanceUnit), 2);
  const convertFeet = (feet) => feet && roundDecimal(convertFromFeet(feet, puttUnit), 2);
  return {
    kind: (ball) => ball.kind,
    session: (ball) => ball.sessionId,
    date: (ball) => ball.playedOn,
    logged_at_utc: (ball) => new Date(ball.createdAt).toISOString(),
    practice_type: (ball) => PRACTICE_TYPE_LABELS[ball.type],
    club: (ball) => ball.clubName,
    swing: (ball) => SWING_LABELS[ball.swing],
    target: (ball) => ball.targetText,
    [`target_${distanceUnit}`]: (ball) => convertYards(ball.targetYd),
    strike: (ball) => ball.strike,
    on_target: (ball) => ball.onTarget,
    shape: (ball) => ball.shape,
    miss: (ball) => ball.miss,
    [`carry_${distanceUnit}`]: (ball) => convertYards(ball.carryYd),
    [`putt_distance_${puttUnit}`]: (ball) => convertFeet(ball.distanceFt),
    made: (ball) => ball.made,
    miss_side: (ball) => MISS_SIDE_LABELS[ball.missSide],
  };
};
