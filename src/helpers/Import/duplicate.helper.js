// Entries are compared as multisets: each stored entry accounts for at most one in the file.
// A pass pairs the entries that earlier passes left over and that have the same `getKey` result.
import { groupBy } from '../collection.helper';
import { MS_PER_MINUTE } from '../day.helper';
import { roundDecimal } from '../number.helper';
import { getGrossScore, isTotalOnly } from '../round.helper';
import { normalizeText } from '../text.helper';
import { convertFromYards } from '../units.helper';

const TIME_ZONE_STEP_MS = 30 * MS_PER_MINUTE;

const acceptAll = () => true;

const findDuplicates = (entries, storedEntries, passes) => {
  const duplicates = new Set();
  const pairedEntries = new Set();
  for (const { getKey, filterNew = acceptAll, filterStored = acceptAll } of passes) {
    const newEntries = entries.filter((entry) => !duplicates.has(entry) && filterNew(entry));
    const candidates = storedEntries.filter(
      (entry) => !pairedEntries.has(entry) && filterStored(entry),
    );
    if (newEntries.length === 0 || candidates.length === 0) continue;

    const candidatesByKey = groupBy(candidates, getKey);
    for (const entry of newEntries) {
      const storedEntry = candidatesByKey.get(getKey(entry))?.pop();
      if (!storedEntry) continue;
      duplicates.add(entry);
      pairedEntries.add(storedEntry);
    }
  }
  return duplicates;
};

const hasTime = (shot) => shot.secondOfDay !== null;

// Shot times in whole minutes recur too often to identify a shot without their hour.
const hasDistinctiveTime = (shot) =>
  hasTime(shot) && (!shot.isTimed || shot.createdAt % MS_PER_MINUTE !== 0);

/** Returns the Set of `shots` that the journal holds. `unit` is the file's unit. */
export const findDuplicateShots = (shots, storedShots, unit) => {
  // Two decimals in the file's unit is the precision of an exported carry.
  const createKeyReader = (getDetail) => (shot) =>
    `${shot.playedOn}|${roundDecimal(convertFromYards(shot.carryYd, unit), 2)}|${getDetail(shot)}`;

  return findDuplicates(shots, storedShots, [
    {
      filterNew: hasTime,
      getKey: createKeyReader((shot) => Math.floor(shot.createdAt / MS_PER_MINUTE)),
    },
    // The earlier import may have run in another time zone.
    {
      filterNew: hasDistinctiveTime,
      getKey: createKeyReader((shot) => shot.createdAt % TIME_ZONE_STEP_MS),
    },
    { filterNew: (shot) => !hasTime(shot), getKey: createKeyReader((shot) => shot.clubId) },
  ]);
};

const getTotalKey = (round) =>
  [round.playedOn, normalizeText(round.course), round.holeCount, getGrossScore(round)].join('|');

const getCardKey = (round) =>
  [getTotalKey(round), round.firstHole, ...round.holes.map((hole) => hole.score)].join('|');

/** Returns the Set of `rounds` that the journal holds. */
export const findDuplicateRounds = (rounds, storedRounds) =>
  findDuplicates(rounds, storedRounds, [
    { getKey: getCardKey },
    // A bare total, on either side, pairs with any round that has the same gross score.
    { getKey: getTotalKey, filterNew: isTotalOnly },
    { getKey: getTotalKey, filterStored: isTotalOnly },
  ]);
