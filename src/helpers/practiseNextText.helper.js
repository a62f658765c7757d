import { HOLES_PER_ROUND, MIN_ROUND_COUNT } from '../constants/rounds.constants';
import { formatCount, formatInteger, formatPercent, formatTenths } from './format.helper';
import { getPracticeShare } from './practiseNext.helper';

/** The part of the game behind each compared stat, and the drill that trains it. */
export const GAME_PARTS = {
  fairways: {
    name: 'Tee shots',
    statLabel: 'Fairways',
    shortfallText: 'fewer fairways',
    drillId: 'fourteen_fairways',
  },
  greens: {
    name: 'Approach play',
    statLabel: 'Greens',
    shortfallText: 'fewer greens',
    drillId: 'eighteen_greens',
  },
  scrambling: {
    name: 'Short game',
    statLabel: 'Scrambling',
    shortfallText: 'fewer up-and-downs',
    drillId: 'off_the_fringe',
  },
  putts: {
    name: 'Putting',
    statLabel: 'Putts a round',
    shortfallText: 'more putts',
    drillId: 'never_twice',
  },
};

export const formatStatRate = (statName, rate) =>
  statName === 'putts' ? formatTenths(rate * HOLES_PER_ROUND) : formatPercent(rate);

/** Explains why `comparison` names no part of the game. */
export const describeNoLaggard = ({ status, roundCount, shortfalls, peerHandicap }) => {
  if (status === 'needsRounds') {
    return `Score ${formatCount(MIN_ROUND_COUNT - roundCount, 'more round')} hole by hole to see which part of your game lags.`;
  }
  if (status === 'needsEstimate') {
    return 'This needs your handicap estimate. Add the course rating and slope to your rounds.';
  }
  if (shortfalls.length === 0) {
    return 'Record your putts and tee shots to see which part of your game lags.';
  }
  return `Nothing stands out. Over your last ${roundCount} rounds, no part of your game is clearly behind a typical ${peerHandicap}.`;
};

export const describeShortfall = ({ laggard, peerHandicap }) =>
  `${formatTenths(laggard.shortfallPerRound)} ${GAME_PARTS[laggard.statName].shortfallText} a round than a typical ${peerHandicap}.`;

export const describePracticeShare = (sessions, statName) => {
  const { minutes, totalMinutes } = getPracticeShare(sessions, statName);
  if (totalMinutes === 0) return 'You have logged no practice in the last eight weeks.';
  return `It got ${formatPercent(minutes / totalMinutes)} of your practice in the last eight weeks: ${formatInteger(minutes)} of ${formatInteger(totalMinutes)} min.`;
};

export const describeMovement = ({
  laggard: { statName, rate },
  earlierStats,
  earlierRoundCount,
}) => {
  const earlierRate = earlierStats[statName].rate;
  if (earlierRate === null) {
    return 'After more than ten rounds, you’ll see how this figure has moved.';
  }
  return `${GAME_PARTS[statName].statLabel}: ${formatStatRate(statName, rate)} now, against ${formatStatRate(statName, earlierRate)} in the ${formatCount(earlierRoundCount, 'round')} before.`;
};
