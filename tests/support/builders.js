import { createRange } from '../../src/helpers/collection.helper';

export const buildHole = (overrides) => ({
  number: 1,
  par: 4,
  score: 5,
  putts: 2,
  tee: null,
  penalties: 0,
  greensideBunker: false,
  pickedUp: false,
  ...overrides,
});

/** A complete, rated round of bogeys. `getHole(number)` returns overrides for a hole. */
export const buildRound = ({ getHole = () => ({}), ...overrides } = {}) => {
  const round = {
    playedOn: '2026-06-01',
    course: 'Oak Hollow',
    tees: 'White',
    slope: 113,
    holeCount: 18,
    firstHole: 1,
    totalScore: null,
    startedAt: 0,
    completedAt: 0,
    ...overrides,
  };
  const numbers = round.totalScore === null ? createRange(round.firstHole, round.holeCount) : [];
  return {
    rating: round.holeCount * 4,
    holes: numbers.map((number) => buildHole({ number, ...getHole(number) })),
    ...round,
  };
};

export const buildSession = (overrides) => ({
  type: 'full_swing',
  playedOn: '2026-06-01',
  startedAt: 0,
  durationMin: 30,
  rating: null,
  mood: null,
  energy: null,
  swingThought: '',
  clicked: '',
  nextWork: '',
  notes: '',
  balls: [],
  ...overrides,
});

export const repeatItem = (item, count) => Array.from({ length: count }, () => item);
