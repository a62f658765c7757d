import { CLUB_KIND_LABELS } from '../constants/clubs.constants';
import { SKIP_CLUB, SKIP_REASONS } from '../constants/import.constants';
import { MAX_CARRY_YD } from '../constants/limits.constants';
import { findById, groupBy, sumBy } from '../helpers/collection.helper';
import { getLocalMidnight } from '../helpers/day.helper';
import { memoizeParser } from '../helpers/Import/cell.helper';
import { findDefaultClubAnswer } from '../helpers/Import/clubMatch.helper';
import { findDuplicateShots } from '../helpers/Import/duplicate.helper';
import { createRowNote } from '../helpers/Import/rowNote.helper';
import { planSessions } from '../helpers/Import/sessionPlan.helper';
import { convertToYards, formatDistance } from '../helpers/units.helper';
import { createYardsSchema } from '../schemas/field.schema';
import { getSettings } from './settings.db.js';
import { getBag, getImportedSessions, getShotsOnDays } from './shotImport.db.js';

const createShots = (datedEntries, unit) => {
  const getMidnight = memoizeParser(getLocalMidnight);
  return datedEntries.map(({ entry, playedOn }) => ({
    playedOn,
    clubId: null,
    carryYd: convertToYards(entry.carry, unit),
    // setSeconds counts in local time, so a clock change that day does not shift the shot.
    createdAt: new Date(getMidnight(playedOn)).setSeconds(entry.secondOfDay ?? 0),
    ...entry,
  }));
};

/**
 * A club match is a file club with its `answer`, and the `bagClub` or `addedClub` that it means.
 */
const matchClubs = (shots, bag, clubAnswers) =>
  [...groupBy(shots, (shot) => shot.fileClub.alias)].map(([alias, clubShots]) => {
    const [{ fileClub }] = clubShots;
    const answer = clubAnswers.get(alias) ?? findDefaultClubAnswer(fileClub, bag);
    return {
      ...fileClub,
      answer,
      bagClub: findById(bag.clubs, answer) ?? null,
      addedClub: answer in CLUB_KIND_LABELS ? { ...fileClub.newClub, kind: answer } : null,
      shotCount: clubShots.length,
      meanCarryYd: sumBy(clubShots, (shot) => shot.carryYd) / clubShots.length,
    };
  });

/** Returns the changes that importing the shots of `datedEntries`, measured in `unit`, makes. */
export const planShotImport = async (sql, datedEntries, unit, clubAnswers) => {
  const { distanceUnit } = await getSettings(sql);
  const carrySchema = createYardsSchema(MAX_CARRY_YD, distanceUnit);
  const longCarryReason = `The carry is over ${formatDistance(MAX_CARRY_YD, distanceUnit)}`;
  const skippedRows = [];

  const validShots = [];
  for (const shot of createShots(datedEntries, unit)) {
    if (carrySchema.safeParse(shot.carryYd).success) validShots.push(shot);
    else skippedRows.push(createRowNote(shot, longCarryReason));
  }

  const bag = await getBag(sql);
  const clubMatches = matchClubs(validShots, bag, clubAnswers);
  const matchesByAlias = new Map(clubMatches.map((match) => [match.alias, match]));
  const shots = [];
  for (const shot of validShots) {
    const { answer, bagClub } = matchesByAlias.get(shot.fileClub.alias);
    shot.clubId = bagClub?.id ?? null;
    if (answer === SKIP_CLUB) {
      skippedRows.push(createRowNote(shot, SKIP_REASONS.SKIPPED_CLUB, shot.club));
    } else shots.push(shot);
  }

  const days = [...new Set(shots.map((shot) => shot.playedOn))];
  const duplicates = findDuplicateShots(shots, await getShotsOnDays(sql, days), unit);
  const newShots = shots.filter((shot) => !duplicates.has(shot));
  const aliasesWithNewShots = new Set(newShots.map((shot) => shot.fileClub.alias));
  return {
    sessions: planSessions(shots, duplicates, await getImportedSessions(sql, days)),
    clubs: bag.clubs,
    // A club whose shots are all in the journal needs neither a question nor a new club.
    clubMatches: clubMatches.filter(
      ({ alias, answer }) =>
        aliasesWithNewShots.has(alias) || answer === SKIP_CLUB || clubAnswers.has(alias),
    ),
    newCount: newShots.length,
    duplicateCount: duplicates.size,
    skippedRows,
  };
};
