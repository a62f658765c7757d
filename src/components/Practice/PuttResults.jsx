import PropTypes from 'prop-types';
import { countWhere, sumBy } from '../../helpers/collection.helper';
import { getTourMakeRate, summarizePuttsByDistance } from '../../helpers/putt.helper';
import PuttsByDistance from './PuttsByDistance';
import PuttTally from './PuttTally';

const PuttResults = ({ putts, unit }) => (
  <>
    <PuttTally
      caption="Putts holed"
      madeCount={countWhere(putts, (putt) => putt.made)}
      attemptCount={putts.length}
      tourRate={sumBy(putts, (putt) => getTourMakeRate(putt.distanceFt)) / putts.length}
    />
    <PuttsByDistance summaries={summarizePuttsByDistance(putts, unit)} />
  </>
);

PuttResults.propTypes = { putts: PropTypes.array.isRequired, unit: PropTypes.string.isRequired };

export default PuttResults;
