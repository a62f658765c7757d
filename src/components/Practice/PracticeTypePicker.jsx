import { View } from 'react-native';
import PropTypes from 'prop-types';
import { PRACTICE_TYPE_LABELS } from '../../constants/practice.constants';
import { styles as choiceStyles } from '../../styles/choice.styles';
import { styles } from '../../styles/practice.styles';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Touchable from '../Touchable';

const TYPE_ICONS = {
  full_swing: 'golf-tee',
  wedges: 'target',
  chipping: 'arrow-top-right',
  pitching: 'chart-bell-curve',
  bunker: 'beach',
  putting: 'golf',
  on_course: 'golf-cart',
};

const PracticeTypePicker = ({ value, onChange }) => (
  <View role="radiogroup" aria-label="Practice type" style={choiceStyles.wrappingRow}>
    {Object.entries(PRACTICE_TYPE_LABELS).map(([type, label]) => {
      const isSelected = type === value;
      return (
        <Touchable
          key={type}
          role="radio"
          aria-label={label}
          aria-checked={isSelected}
          style={[choiceStyles.choice, styles.typeCard, isSelected && choiceStyles.selected]}
          onPress={() => onChange(type)}
        >
          <AppIcon
            name={isSelected ? 'check-circle' : TYPE_ICONS[type]}
            tone={isSelected ? 'gold' : 'quiet'}
          />
          <AppText variant="strong" tone={isSelected ? 'gold' : 'text'} isControl>
            {label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

PracticeTypePicker.propTypes = { value: PropTypes.string, onChange: PropTypes.func.isRequired };

export default PracticeTypePicker;
