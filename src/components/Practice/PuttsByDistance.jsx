import PropTypes from 'prop-types';
import { formatPercent } from '../../helpers/format.helper';
import { getTourMakeRate } from '../../helpers/putt.helper';
import { describeValueCounts } from '../../helpers/shot.helper';
import DetailRow from '../DetailRow';
import Panel from '../Panel';
import RowList from '../RowList';

const PuttsByDistance = ({ summaries }) => (
  <Panel caption="By distance">
    <RowList>
      {summaries.map(({ label, distanceFt, madeCount, attemptCount, missSides }) => (
        <DetailRow
          key={label}
          label={label}
          description={describeValueCounts(missSides)}
          value={`${madeCount}/${attemptCount} · tour ${formatPercent(getTourMakeRate(distanceFt))}`}
        />
      ))}
    </RowList>
  </Panel>
);

PuttsByDistance.propTypes = { summaries: PropTypes.array.isRequired };

export default PuttsByDistance;
