import PropTypes from 'prop-types';
import { formatCount, formatList } from '../../helpers/format.helper';
import {
  computeHoleStats,
  createPerRoundTile,
  createRateTile,
} from '../../helpers/holeStats.helper';
import {
  getFullRoundHoles,
  getHolesWithoutPutts,
  getHolesWithoutTeeShot,
} from '../../helpers/round.helper';
import Note from '../Note';
import StatGrid from '../StatGrid';

const describeOmission = (count, noun, reason) =>
  count > 0 && `${formatCount(count, noun)} ${reason}`;

const FreeStats = ({
  statsWindow: { fullRounds, waitingNine, totalOnlyCount, partScoredCount },
}) => {
  const holes = getFullRoundHoles(fullRounds);
  const stats = computeHoleStats(holes);
  const omissions = [
    describeOmission(totalOnlyCount, 'round', 'with only a total'),
    describeOmission(partScoredCount, 'round', 'with blank holes'),
    waitingNine && 'a nine waiting for a second',
    describeOmission(getHolesWithoutPutts(holes).length, 'hole', 'with no putts'),
    describeOmission(getHolesWithoutTeeShot(holes).length, 'hole', 'with no tee shot'),
  ].filter(Boolean);

  return (
    <>
      <StatGrid
        stats={[
          createRateTile('Fairways', stats.fairways),
          createRateTile('Greens', stats.greens),
          createPerRoundTile('Putts', stats.putts),
          createRateTile('Scrambling', stats.scrambling),
          createPerRoundTile('Three-putts', stats.threePutts),
          createRateTile('Sand saves', stats.sandSaves),
        ]}
      />
      {fullRounds.length === 0 && (
        <Note text="Score 18 holes, or two nines, hole by hole to fill these in." />
      )}
      {omissions.length > 0 && <Note text={`Left out: ${formatList(omissions)}.`} />}
    </>
  );
};

FreeStats.propTypes = { statsWindow: PropTypes.object.isRequired };

export default FreeStats;
