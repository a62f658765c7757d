import PropTypes from 'prop-types';
import { formatCount, joinParts } from '../../helpers/format.helper';
import { describeValueCounts, summarizeShotsByClub } from '../../helpers/shot.helper';
import { formatDistance } from '../../helpers/units.helper';
import DetailRow from '../DetailRow';
import Panel from '../Panel';
import RowList from '../RowList';
import ShotTally from './ShotTally';

const describeClubSummary = (
  { strikes, onTargetCount, shapes, misses, carryCount, meanCarryYd },
  unit,
) =>
  [
    joinParts([describeValueCounts(strikes), onTargetCount > 0 && `On target ${onTargetCount}`]),
    describeValueCounts([...shapes, ...misses]),
    carryCount > 0 &&
      `Mean carry ${formatDistance(meanCarryYd, unit)} from ${formatCount(carryCount, 'shot')}`,
  ]
    .filter(Boolean)
    .join('\n');

const ShotResults = ({ shots, clubs, unit }) => (
  <>
    <ShotTally shots={shots} />
    <Panel caption="By club">
      <RowList>
        {summarizeShotsByClub(shots, clubs).map((summary) => (
          <DetailRow
            key={summary.name}
            label={summary.name}
            description={describeClubSummary(summary, unit)}
            value={formatCount(summary.shotCount, 'shot')}
          />
        ))}
      </RowList>
    </Panel>
  </>
);

ShotResults.propTypes = {
  shots: PropTypes.array.isRequired,
  clubs: PropTypes.array.isRequired,
  unit: PropTypes.string.isRequired,
};

export default ShotResults;
