import PropTypes from 'prop-types';
import { formatCount, joinParts, NO_VALUE } from '../../helpers/format.helper';
import { computeHoleStats, countTeeResults, createRateTile } from '../../helpers/holeStats.helper';
import {
  getHolesWithoutPutts,
  getHolesWithoutTeeShot,
  getUnscoredHoles,
} from '../../helpers/round.helper';
import { formatHoleNumbers } from '../../helpers/roundText.helper';
import Note from '../Note';
import StatGrid from '../StatGrid';

const OMISSIONS = [
  { subject: 'score', getHoles: getUnscoredHoles },
  { subject: 'putts', getHoles: getHolesWithoutPutts },
  { subject: 'tee shot', getHoles: getHolesWithoutTeeShot },
];

const createCountTile = (label, { count, holeCount }) => ({
  label,
  value: holeCount === 0 ? NO_VALUE : String(count),
  basis: `in ${formatCount(holeCount, 'hole')}`,
});

const createTeeMissTile = (holes, fairways) => {
  const unknownSideCount = countTeeResults(holes, 'missed');
  return {
    ...createCountTile('Fairways missed', {
      ...fairways,
      count: fairways.holeCount - fairways.count,
    }),
    basis: joinParts([
      `${countTeeResults(holes, 'left')} left`,
      `${countTeeResults(holes, 'right')} right`,
      unknownSideCount > 0 && `${unknownSideCount} side unknown`,
    ]),
  };
};

const RoundStats = ({ holes }) => {
  const stats = computeHoleStats(holes);

  return (
    <>
      <StatGrid
        stats={[
          createRateTile('Fairways', stats.fairways),
          createRateTile('GIR', stats.greens),
          createCountTile('Putts', stats.putts),
          createRateTile('Scrambling', stats.scrambling),
          createRateTile('Sand saves', stats.sandSaves),
          createCountTile('Three-putts', stats.threePutts),
          createTeeMissTile(holes, stats.fairways),
          createCountTile('Penalties', stats.penalties),
        ]}
      />
      {OMISSIONS.filter(({ getHoles }) => getHoles(holes).length > 0).map(
        ({ subject, getHoles }) => (
          <Note
            key={subject}
            text={`No ${subject} on ${formatHoleNumbers(getHoles(holes))}: left out of the stats that need it.`}
          />
        ),
      )}
    </>
  );
};

RoundStats.propTypes = { holes: PropTypes.array.isRequired };

export default RoundStats;
