import amateurBenchmarks from '../../assets/data/amateurBenchmarks.json';
import { HOLES_PER_ROUND } from '../constants/rounds.constants';
import { clampNumber, interpolateTable } from './number.helper';

const { byHandicap, bogeyGolferMakeRates } = amateurBenchmarks;

/**
 * Returns the typical per-hole rates at `handicapIndex`, interpolated and held at the table's
 * ends.
 */
export const getTypicalRates = (handicapIndex) => {
  const interpolateColumn = (yKey) =>
    interpolateTable(byHandicap, { xKey: 'handicap', yKey, x: handicapIndex });
  return {
    handicap: clampNumber(handicapIndex, byHandicap[0].handicap, byHandicap.at(-1).handicap),
    fairways: interpolateColumn('fairwayPct') / 100,
    greens: interpolateColumn('girPct') / 100,
    scrambling: interpolateColumn('upAndDownPct') / 100,
    putts: interpolateColumn('puttsPerRound') / HOLES_PER_ROUND,
  };
};

/** Returns a bogey golfer's 0–1 make rate, or null outside the published distances. */
export const getBogeyMakeRate = (distanceFt) => {
  const isPublished =
    distanceFt >= bogeyGolferMakeRates[0].distanceFt &&
    distanceFt <= bogeyGolferMakeRates.at(-1).distanceFt;
  return isPublished
    ? interpolateTable(bogeyGolferMakeRates, {
        xKey: 'distanceFt',
        yKey: 'makePct',
        x: distanceFt,
      }) / 100
    : null;
};
