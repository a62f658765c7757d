import PropTypes from 'prop-types';
import { DRILLS } from '../../constants/drills.constants';
import DetailRow from '../DetailRow';
import Panel from '../Panel';
import RowList from '../RowList';

const DrillList = ({ onSelect }) => (
  <Panel>
    <RowList>
      {DRILLS.map(({ id, name, skill, steps }) => (
        <DetailRow
          key={id}
          label={name}
          description={`${skill} · ${steps.length} balls`}
          onPress={() => onSelect(id)}
        />
      ))}
    </RowList>
  </Panel>
);

DrillList.propTypes = { onSelect: PropTypes.func.isRequired };

export default DrillList;
