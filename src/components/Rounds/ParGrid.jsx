import { View } from 'react-native';
import PropTypes from 'prop-types';
import { DEFAULT_PAR } from '../../constants/rounds.constants';
import { sumBy } from '../../helpers/collection.helper';
import { styles } from '../../styles/rounds.styles';
import LabelledField from '../Forms/LabelledField';
import HoleCell from './HoleCell';

// Ordered by frequency, so a par 3 takes one tap and a par 5 takes two.
const NEXT_PAR = { 4: 3, 3: 5, 5: 6, 6: 4 };

const ParGrid = ({ holes, onChange }) => (
  <LabelledField
    label={`Par ${sumBy(holes, (hole) => hole.par)}`}
    hint="Tap a hole to change its par, or set it as you play."
  >
    <View style={styles.parGrid}>
      {holes.map(({ number, par }) => (
        <HoleCell
          key={number}
          aria-label={`Hole ${number}, par ${par}`}
          number={number}
          value={par}
          isHighlighted={par !== DEFAULT_PAR}
          style={styles.parCell}
          onPress={() => onChange(number, NEXT_PAR[par])}
        />
      ))}
    </View>
  </LabelledField>
);

ParGrid.propTypes = { holes: PropTypes.array.isRequired, onChange: PropTypes.func.isRequired };

export default ParGrid;
