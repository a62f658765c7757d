import { View } from 'react-native';
import PropTypes from 'prop-types';
import { NO_VALUE } from '../../helpers/format.helper';
import useChangeAnnouncement from '../../hooks/useChangeAnnouncement';
import { styles as choiceStyles } from '../../styles/choice.styles';
import { commonStyles } from '../../styles/common.styles';
import { styles } from '../../styles/rounds.styles';
import AppText from '../AppText';
import IconAction from '../IconAction';

const PenaltyStepper = ({ penalties, onTap }) => {
  const text = `Penalties ${penalties ?? NO_VALUE}`;
  useChangeAnnouncement(text);

  return (
    <View style={[choiceStyles.choice, styles.penaltyStepper]}>
      <IconAction
        icon="minus"
        label="Remove a penalty"
        onPress={() => onTap('Penalty removed', 'penalties', -1)}
      />
      <AppText variant="small" isControl style={[commonStyles.fill, commonStyles.centerText]}>
        {text}
      </AppText>
      <IconAction
        icon="plus"
        label="Add a penalty"
        onPress={() => onTap('Penalty', 'penalties', 1)}
      />
    </View>
  );
};

PenaltyStepper.propTypes = { penalties: PropTypes.number, onTap: PropTypes.func.isRequired };

export default PenaltyStepper;
