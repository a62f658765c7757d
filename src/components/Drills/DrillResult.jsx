import PropTypes from 'prop-types';
import { scoreDrill } from '../../helpers/drill.helper';
import DrillRecords from './DrillRecords';

const DrillResult = ({ detail: { session, balls, drill, drillHistory } }) => (
  <DrillRecords
    drill={drill}
    history={drillHistory}
    current={{ sessionId: session.id, playedOn: session.playedOn, ...scoreDrill(drill, balls) }}
  />
);

DrillResult.propTypes = { detail: PropTypes.object.isRequired };

export default DrillResult;
