// Patterns match a label's compact key. A field takes the first column that matches its earliest
// pattern.
import { SHEET_LAYOUTS } from '../../constants/import.constants';
import { HOLES_PER_NINE, NINES } from '../../constants/rounds.constants';
import { countWhere, createRange, groupBy } from '../collection.helper';
import { findUnit, getCompactKey } from './cell.helper';

const CARRY_DECOYS =
  'side|dev|lateral|offline|curve|angle|time|speed|height|target|goal|diff|gap|min|max|' +
  'avg|average|mean|median|std|total|\\d$|ft$|feet|abweich|afwijk|avvik|ecart';

const HOLE_FIELD_PATTERNS = {
  par: [/^(hole|course|total)?par$/],
  score: [/^(hole|my|gross)?(score|strokes)$|^gross$/, /^adj(usted)?(gross)?(score)?$/],
  putts: [/^(total|num|numberof|noof)?putts?$/],
  tee: [/^(fairways?|fwy?|fir)(hit|result|inreg(ulation)?)?(yn)?$|^hitfairway$|^tee(shot|result)$/],
  penalties: [/^(pens?|penalty|penalties)(strokes|shots)?$/],
  greensideBunker: [/^(greenside)?(bunkers?|sand)(shots?)?$/],
  pickedUp: [/^pick(ed)?up$/],
  // A column named "Tee" holds either the tees played or the result of the tee shot.
  tees: [/^tees(played)?$|^tee(box|name|colou?r|set)$/, /^tee$/],
};

const FIELD_PATTERNS = {
  date: [
    /^(date|datum|fecha|dato|playedon)$/,
    /^date(?!ofbirth)|date(time)?$|timestamp|^(created|played)(at)?$/,
    /^(day|when)$/,
  ],
  time: [/^(shot)?time(ofday)?$|^(uhrzeit|zeit|hora|heure|tijd|loggedatutc)$/],
  player: [/^(player|golfer|user)(name)?$|^(spieler|jugador|joueur|speler|spelare)$/, /^name$/],

  club: [
    /^(clubname|schlagername|clubnaam|nombredelpalo|nomduclub|klubbnamn)$/,
    /^(golf)?clubs?(used|selected|label)?$|^(schlager|palo|klubba)$/,
  ],
  clubType: [/^(clubtype|schlagerart|tipodepalo|type(de)?club|klubbtyp)$/],
  carry: [
    /^carry(flat)?(distance|dist|length)?(yds?|yards?|m|meters?|metres?)?$|^dist(anciade)?vuelo/,
    new RegExp(`^(?!.*(${CARRY_DECOYS})).{0,12}carry.{0,16}$`),
  ],
  unit: [/^(distance|carry)?units?$/],
  shotNumber: [/^(shot|stroke)(no|num|number)?$|^(no|index)$/],
  shape: [/^(shot)?(shape|classification)$|^(ballflight|flighttype)$/],
  shotType: [/^practicetype$/, /^(shot)?type$/],
  swing: [/^swing(type|length|size)?$/],
  strike: [/^strike$/],
  miss: [/^miss$/],

  course: [/^(golf)?course(name|played)?$/, /^(venue|location|facility|platz|campo|parcours)$/],
  rating: [/^(course|tee)rating$|^cr$/, /^(course)?rating(slope)?$/],
  slope: [/^(course|tee)?slope(rating)?$/],
  holeCount: [/^(numberof|noof|num)?holes(played)?$|^holecount$|^9(or)?18(holes)?$/],
  nine: [/^(is)?(nine(holes?)?|9holes?)(round)?$|^(frontback|side)$/],
  firstHole: [/^(first|start|starting)hole$/],
  finished: [/^finished$/],
  roundId: [/^round(id|no|number)?$/],
  roundScore: [/^round(score|total)$|^(total|final)(score|strokes|gross)$/],
  total: [/^(total|tot)$/],
  hole: [/^hole(no|num|number)?$/],
  ...HOLE_FIELD_PATTERNS,
};

const HOLE_COLUMN_PATTERN = /^([a-z]*?)(?:h|hole)?(\d{1,2})([a-z]*)$/;
const ORDINAL_PATTERN = /^(\d+)(st|nd|rd|th)$/;
// Fewer numbered columns than this are tallies, such as "3 putts".
const MIN_HOLE_COLUMN_COUNT = 6;

export const HOLE_FIELDS = Object.keys(HOLE_FIELD_PATTERNS);

const findFieldColumns = (keys) =>
  Object.entries(FIELD_PATTERNS).flatMap(([field, patterns]) => {
    const pattern = patterns.find((candidate) => keys.some((key) => candidate.test(key)));
    return pattern ? [[field, keys.findIndex((key) => pattern.test(key))]] : [];
  });

const matchHoleColumn = (key, index) => {
  const match = key.replace(ORDINAL_PATTERN, '$1').match(HOLE_COLUMN_PATTERN);
  if (!match) return [];
  const [, prefix, number, suffix] = match;
  const field = HOLE_FIELDS.find((candidate) =>
    HOLE_FIELD_PATTERNS[candidate].some((pattern) => pattern.test(prefix + suffix || 'score')),
  );
  return field ? [{ field, number: Number(number), index }] : [];
};

/** Finds columns such as "7", "H7" and "Hole 7 putts", as the fields `score7` and `putts7`. */
const findHoleColumns = (keys) =>
  [...groupBy(keys.flatMap(matchHoleColumn), ({ field }) => field).values()]
    .filter((columns) => columns.length >= MIN_HOLE_COLUMN_COUNT)
    // Reversed, so that the first of two columns with the same label takes the field.
    .flatMap((columns) => columns.toReversed())
    .map(({ field, number, index }) => [`${field}${number}`, index]);

const findLayout = (columns) => {
  const hasAny = (...fields) => fields.some((field) => field in columns);
  const hasNine = ({ firstHole }) =>
    createRange(firstHole, HOLES_PER_NINE).every((number) => hasAny(`score${number}`));

  if (NINES.some(hasNine) && !hasAny('carry')) return SHEET_LAYOUTS.ROUNDS;
  if (hasAny('hole') && hasAny('score', 'roundScore')) return SHEET_LAYOUTS.HOLES;
  if (hasAny('carry') && (hasAny('club', 'clubType') || !hasAny('course', 'slope'))) {
    return SHEET_LAYOUTS.SHOTS;
  }
  if (hasAny('score', 'roundScore') && hasAny('date', 'course')) return SHEET_LAYOUTS.ROUNDS;
  // On its own, "Total" may be a distance.
  const isTotalScore = hasAny('total') && hasAny('course', 'slope', 'par') && !hasAny('club');
  return isTotalScore ? SHEET_LAYOUTS.ROUNDS : null;
};

/**
 * Returns `{ layout, labels, columns, unit }`, or null if `labels` is not a usable header.
 * `columns` maps each field found to its column index.
 */
export const matchHeader = (labels) => {
  const keys = labels.map(getCompactKey);
  if (countWhere(labels, (label) => label.trim()) < 2) return null;
  const columns = Object.fromEntries([...findFieldColumns(keys), ...findHoleColumns(keys)]);
  const layout = findLayout(columns);
  if (layout === null) return null;
  return { layout, labels, columns, unit: findUnit(labels[columns.carry]) };
};
