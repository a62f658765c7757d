// Wherever a list of balls is scored, a row may be a SQL group that stands for `ballCount` balls.
import { DEFAULT_BAG } from '../constants/defaults.constants';
import { DRILLS } from '../constants/drills.constants';
import { getSelectableClubs } from './club.helper';
import { findById, sumBy } from './collection.helper';
import { roundDecimal } from './number.helper';
import { stepPuttDistance } from './putt.helper';
import { convertFromYards, convertToYards } from './units.helper';

export const findDrill = (drillId) => findById(DRILLS, drillId);

/** Finds the club named `clubName`, or else the one that holds its rank within its kind. */
const findDrillClub = (clubs, clubName) => {
  const selectableClubs = getSelectableClubs(clubs);
  const { kind } = DEFAULT_BAG.find(({ name }) => name === clubName);
  const rank = DEFAULT_BAG.filter((club) => club.kind === kind).findIndex(
    ({ name }) => name === clubName,
  );
  const clubsOfKind = selectableClubs.filter((club) => club.kind === kind);
  return (
    selectableClubs.find(({ name }) => name === clubName) ?? clubsOfKind[rank] ?? clubsOfKind.at(-1)
  );
};

/**
 * Returns the column values of the first step that has no ball yet, or null after the last.
 * Distances are rounded to whole steps of `units`, so that they can be paced out in metres too.
 */
export const getNextDrillBall = (drill, balls, { clubs, units: { distanceUnit, puttUnit } }) => {
  const drillStep = drill.steps.findIndex(
    (_, index) => !balls.some((ball) => ball.drillStep === index),
  );
  if (drillStep === -1) return null;

  const { distanceFt, clubName, swing = 'full', targetYd = null } = drill.steps[drillStep];
  if (distanceFt) return { drillStep, distanceFt: stepPuttDistance(distanceFt, puttUnit, 0) };
  return {
    drillStep,
    swing,
    clubId: findDrillClub(clubs, clubName)?.id ?? null,
    targetYd:
      targetYd &&
      convertToYards(Math.round(convertFromYards(targetYd, distanceUnit)), distanceUnit),
  };
};

const matchesRule = (ball, { when, maxCarryError }) => {
  if (when) return Object.entries(when).every(([column, value]) => ball[column] === value);
  if (ball.carryYd === null || ball.targetYd === null) return false;
  return roundDecimal(Math.abs(ball.carryYd - ball.targetYd) / ball.targetYd, 6) <= maxCarryError;
};

/** Returns the ball columns that the drill's rules read. */
export const getScoringColumns = (drill) => [
  ...new Set(
    drill.scoring.rules.flatMap(({ when }) => (when ? Object.keys(when) : ['carryYd', 'targetYd'])),
  ),
];

const getBallCount = (ball) => ball.ballCount ?? 1;

export const getMaxScore = (drill) => drill.steps.length * drill.scoring.rules[0].points;

export const scoreDrill = (drill, balls) => {
  const getPoints = (ball) =>
    drill.scoring.rules.find((rule) => matchesRule(ball, rule))?.points ?? 0;
  const ballCount = sumBy(balls, getBallCount);
  return {
    score: sumBy(balls, (ball) => getPoints(ball) * getBallCount(ball)),
    ballCount,
    isFinished: ballCount === drill.steps.length,
  };
};

const getBestScore = (attempts) =>
  attempts.length === 0 ? null : Math.max(...attempts.map(({ score }) => score));

const isRecorded = (attempt) => attempt.complete && attempt.isFinished;

/**
 * Compares the optional `current` attempt with the rest of the drill's `history` (oldest first).
 * Of the rest, only finished attempts in saved sessions count.
 */
export const compareAttempts = (history, current) => {
  const storedIndex = history.findIndex(({ sessionId }) => sessionId === current?.sessionId);
  const currentIndex = storedIndex === -1 ? history.length : storedIndex;
  const earlierAttempts = history.slice(0, currentIndex).filter(isRecorded);
  const laterAttempts = history.slice(currentIndex + 1).filter(isRecorded);
  const attempts = [
    ...earlierAttempts,
    ...(current?.isFinished ? [current] : []),
    ...laterAttempts,
  ];
  const otherBestScore = getBestScore([...earlierAttempts, ...laterAttempts]);
  const bestScore = getBestScore(attempts);

  return {
    attempts,
    lastScore: earlierAttempts.at(-1)?.score ?? null,
    bestScore,
    isNewBest: otherBestScore !== null && bestScore > otherBestScore,
  };
};
