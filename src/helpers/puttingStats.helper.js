import { getBogeyMakeRate } from './benchmark.helper';
import { groupBy, sumBy } from './collection.helper';
import { getTourMakeRate } from './putt.helper';
import { formatPuttDistance } from './units.helper';

const BAND_UPPER_BOUNDS_FT = [3.5, 5.5, 8.5, 12.5, 17.5, 25, 40, Infinity];

const formatBandLabel = (groups, unit) => {
  const [shortest, longest] = [groups[0], groups.at(-1)].map(({ distanceFt }) =>
    formatPuttDistance(distanceFt, unit),
  );
  return shortest === longest ? shortest : `${parseFloat(shortest)}–${longest}`;
};

/**
 * Turns SQL `groups` of `{ distanceFt, attemptCount, madeCount }`, shortest first, into chart rows:
 * one for each distance if they fit, otherwise one for each band. A band's reference rates are
 * weighted by the user's attempts at each distance.
 */
export const summarizePutting = (groups, unit) => {
  const groupsByDistance = groupBy(groups, ({ distanceFt }) =>
    formatPuttDistance(distanceFt, unit),
  );
  const bands =
    groupsByDistance.size <= BAND_UPPER_BOUNDS_FT.length
      ? groupsByDistance
      : groupBy(groups, ({ distanceFt }) =>
          BAND_UPPER_BOUNDS_FT.find((bound) => distanceFt <= bound),
        );

  return [...bands.values()].map((bandGroups) => {
    const attemptCount = sumBy(bandGroups, (group) => group.attemptCount);
    const weightRate = (getRate) =>
      sumBy(bandGroups, (group) => getRate(group.distanceFt) * group.attemptCount) / attemptCount;
    const hasBogeyRates = bandGroups.every(
      ({ distanceFt }) => getBogeyMakeRate(distanceFt) !== null,
    );
    return {
      label: formatBandLabel(bandGroups, unit),
      attemptCount,
      madeCount: sumBy(bandGroups, (group) => group.madeCount),
      tourRate: weightRate(getTourMakeRate),
      bogeyRate: hasBogeyRates ? weightRate(getBogeyMakeRate) : null,
    };
  });
};
