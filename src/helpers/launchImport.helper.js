import { SHEET_LAYOUTS, SKIP_REASONS } from '../constants/import.constants';
import { findUnit, memoizeParser } from './Import/cell.helper';
import { parseClubName } from './Import/clubName.helper';
import { findTitleDate } from './Import/dateCell.helper';
import { createRowNote } from './Import/rowNote.helper';
import { readSheet } from './Import/sheet.helper';
import {
  getShotDescription,
  parseCarryCell,
  parseShotDescription,
  readShotOutcome,
  readShotTime,
} from './Import/shotCells.helper';
import { convertFromYards, convertToYards } from './units.helper';

const CLUB_PREFIX_PATTERN = /^club( name| type)?\b[: ]*/i;
const EDGE_SEPARATOR_PATTERN = /^[ ,–-]{1,3}|[ ,–-]{1,3}$/g;
const METADATA_PATTERN = /[:=@]/;
const EXPORT_DATE_PATTERN = /exported|export date|generated|printed|downloaded/i;
const SHOT_KIND_PATTERN = /^(pitch|pitching|approach|sand|lob|putt|\d*)$/i;
const TITLE_UNIT_PATTERN = /(?:\bin |\bunits?\W+|\()(yds|yards|m|meters|metres)\b/i;

const hasClubColumn = ({ columns }) => 'club' in columns || 'clubType' in columns;

/** Returns what a title says about the shots below it: a `date`, a `unit` or a `clubRow`. */
const readCaption = (row, previousRow) => {
  const { caption, values } = row;
  const unit = findUnit(caption.match(TITLE_UNIT_PATTERN)?.[1]);
  const date = EXPORT_DATE_PATTERN.test(caption) ? null : findTitleDate(caption);

  const club = caption
    .replace(CLUB_PREFIX_PATTERN, '')
    .replace(date?.dateText ?? '', '')
    .replace(EDGE_SEPARATOR_PATTERN, '');
  const isKnownClub = parseClubName(club) !== null;
  const isMetadata = Boolean(date || unit) || METADATA_PATTERN.test(club);
  const isNextShotNumber = Number(values.shotNumber) === Number(previousRow?.values.shotNumber) + 1;
  const namesClub = !isNextShotNumber && (isKnownClub || !isMetadata);
  return {
    ...(date && { date }),
    ...(unit && { unit }),
    ...(namesClub && { clubRow: { row, club, isLoneClubName: isKnownClub && !isMetadata } }),
  };
};

const getOwnClub = ({ header, values }) => {
  if (hasClubColumn(header)) return values.club || values.clubType;
  // With no club column, a "Type" column may hold the club.
  const { shotType = '' } = values;
  const isClubName = !SHOT_KIND_PATTERN.test(shotType) && parseClubName(shotType) !== null;
  return isClubName ? shotType : header.club;
};

const getBlockClub = ({ clubRow }, header) =>
  clubRow && (clubRow.isLoneClubName || !hasClubColumn(header)) ? clubRow.club : '';

const getBlockDate = ({ date }, header) => header.date ?? ('date' in header.columns ? null : date);

const findSkipReason = (carry, club) => {
  if (Number.isNaN(carry)) return SKIP_REASONS.UNREADABLE_CARRY;
  if (carry === null || carry <= 0) return SKIP_REASONS.NO_CARRY;
  return club === '' ? SKIP_REASONS.NO_CLUB : null;
};

/**
 * Returns `{ unit, shots, skippedRows }`. Every carry is in `unit`, the first that `rows` name.
 * A shot with no club takes `defaultClub`, and is skipped if that is blank.
 */
export const readLaunchRows = (rows, defaultClub = '') => {
  const parseDescription = memoizeParser(parseShotDescription);
  const block = { date: null, unit: null, clubRow: null };
  const notesByRow = new Map();
  const shots = [];
  let unit = null;

  rows.forEach((row, index) => {
    const { header, values } = row;
    const { carry, unit: cellUnit } = parseCarryCell(values.carry);
    const isTitle = row.caption !== null && !row.skipReason && !(carry > 0);
    if (isTitle) Object.assign(block, readCaption(row, rows[index - 1]));
    if (header === null) return;

    const ownClub = getOwnClub(row);
    const blockClub = getBlockClub(block, header);
    const club = ownClub || blockClub || defaultClub;
    const skipReason = row.skipReason ?? findSkipReason(carry, club);
    if (skipReason) {
      const example = skipReason === SKIP_REASONS.UNREADABLE_CARRY ? values.carry : '';
      notesByRow.set(row, createRowNote(row, skipReason, example));
      return;
    }

    // A lone club name was a heading if a shot takes its club from it, and otherwise a blank shot.
    if (ownClub) block.clubRow = null;
    else if (blockClub) notesByRow.delete(block.clubRow.row);

    const shotUnit = cellUnit ?? findUnit(values.unit) ?? header.unit ?? block.unit ?? unit;
    unit ??= shotUnit;
    shots.push({
      club,
      carry: shotUnit === unit ? carry : convertFromYards(convertToYards(carry, shotUnit), unit),
      clubType: values.clubType ?? '',
      player: values.player ?? '',
      rowNumbers: row.rowNumbers,
      ...readShotTime(values, getBlockDate(block, header)),
      ...readShotOutcome(values),
      ...parseDescription(getShotDescription(values)),
    });
  });

  return { unit, shots, skippedRows: [...notesByRow.values()] };
};

/**
 * Reads a launch monitor's CSV `text`. Returns `{ unit, shots }`, where `unit` is 'yd', 'm' or
 * null, and each shot has `club` as the file spells it and `carry` in the file's unit.
 */
export const readLaunchFile = (text) => {
  const sheet = readSheet(text);
  const { unit, shots } = readLaunchRows(sheet?.layout === SHEET_LAYOUTS.SHOTS ? sheet.rows : []);
  return { unit, shots };
};
