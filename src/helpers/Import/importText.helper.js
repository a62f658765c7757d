import { SKIP_CLUB } from '../../constants/import.constants';
import { countWhere, sumBy } from '../collection.helper';
import { formatDay } from '../day.helper';
import { formatCount, formatInteger, formatList, joinParts } from '../format.helper';
import { getGrossScore, getScoredHoles, isNine } from '../round.helper';
import { describeRoundEntry, describeTees } from '../roundText.helper';
import { getSessionName } from '../session.helper';

const formatNonZeroCount = (count, noun) => count > 0 && formatCount(count, noun);

export const formatEntryCount = (source, count) =>
  formatCount(count, source.hasShots ? 'shot' : 'round');

/** Returns the first and last day of the planned sessions or rounds. */
export const describeDayRange = ({ sessions, rounds }) => {
  const days = (sessions ?? rounds).map(({ playedOn }) => playedOn).sort();
  return [...new Set([days[0], days.at(-1)])].map((day) => formatDay(day)).join(' to ');
};

const describeShotTotals = ({ sessions, clubMatches }) => {
  const addedNames = new Set(clubMatches.flatMap(({ addedClub }) => addedClub?.name ?? []));
  return joinParts([
    formatCount(sessions.length, 'session'),
    formatNonZeroCount(addedNames.size, 'new club'),
  ]);
};

const describeRoundTotals = ({ rounds }) => {
  const scoredCount = sumBy(rounds, (round) => getScoredHoles(round.holes).length);
  return joinParts([
    formatCount(sumBy(rounds, getGrossScore), 'stroke'),
    formatNonZeroCount(scoredCount, 'scored hole'),
    formatNonZeroCount(countWhere(rounds, isNine), 'nine'),
  ]);
};

export const describePlanTotals = ({ source, changes }) =>
  source.hasShots ? describeShotTotals(changes) : describeRoundTotals(changes);

export const describePlannedSession = (session) => ({
  label: joinParts([getSessionName(session), formatCount(session.shots.length, 'shot')]),
  description: joinParts([
    formatDay(session.playedOn),
    session.durationMin ? `${session.durationMin} min` : 'Minutes not known',
    session.storedSession && 'Joins the session you imported before',
  ]),
});

export const describePlannedRound = (round) => {
  // describeRoundEntry reads only whether completedAt is null.
  const completedAt = round.isFinished ? 0 : null;
  const { title, subtitle } = describeRoundEntry({ ...round, completedAt });
  return {
    label: title,
    description: joinParts([formatDay(round.playedOn), subtitle, describeTees(round)]),
  };
};

export const describeClubAnswer = ({ answer, bagClub, addedClub }) => {
  if (bagClub) return bagClub.retired ? `${bagClub.name} (retired)` : bagClub.name;
  if (addedClub) return `Add ${addedClub.name}`;
  return answer === SKIP_CLUB ? 'Skip' : 'Choose';
};

/** Lists the first `rangeCount` row ranges of a note: "Rows 4–9, 12 and 30 more". */
export const describeRowRanges = ({ ranges, rowCount, example }, rangeCount) => {
  const shownRanges = ranges.slice(0, rangeCount);
  const hiddenCount = rowCount - sumBy(shownRanges, ({ first, last }) => last - first + 1);
  const parts = shownRanges.map(({ first, last }) => (first === last ? first : `${first}–${last}`));
  if (hiddenCount > 0) parts.push(`${formatInteger(hiddenCount)} more`);
  const [subject, exampleLead] = rowCount === 1 ? ['Row', ':'] : ['Rows', ', such as'];
  return `${subject} ${formatList(parts)}${example && `${exampleLead} “${example}”`}`;
};
