import PropTypes from 'prop-types';
import { styles as choiceStyles } from '../../styles/choice.styles';
import { styles } from '../../styles/rounds.styles';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** A hole number over its par or score. */
const HoleCell = ({ number, value, isHighlighted, style, ...touchableProps }) => (
  <Touchable
    style={[choiceStyles.choice, styles.holeCell, isHighlighted && choiceStyles.selected, style]}
    {...touchableProps}
  >
    <AppText variant="tiny" tone={isHighlighted ? 'gold' : 'quiet'} isControl>
      {number}
    </AppText>
    <AppText variant="number" tone={isHighlighted ? 'gold' : 'text'} isControl>
      {value ?? '·'}
    </AppText>
  </Touchable>
);

HoleCell.propTypes = {
  number: PropTypes.number.isRequired,
  value: PropTypes.number,
  isHighlighted: PropTypes.bool.isRequired,
  style: PropTypes.any,
};

export default HoleCell;
