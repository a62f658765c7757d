import { View } from 'react-native';
import PropTypes from 'prop-types';
import { commonStyles } from '../../styles/common.styles';
import { styles } from '../../styles/practice.styles';
import AppText from '../AppText';
import LinkButton from '../LinkButton';

const LastBallRow = ({ ballNumber, description, ballNoun, onShowAll }) => (
  <View style={[commonStyles.row, styles.lastBallRow]}>
    <AppText variant="smallNumber" tone="quiet" isControl>
      {ballNumber}
    </AppText>
    <AppText variant="label" isControl style={commonStyles.fill}>
      {description}
    </AppText>
    <LinkButton label={`All ${ballNoun}s`} onPress={onShowAll} />
  </View>
);

LastBallRow.propTypes = {
  ballNumber: PropTypes.number.isRequired,
  description: PropTypes.string.isRequired,
  ballNoun: PropTypes.string.isRequired,
  onShowAll: PropTypes.func.isRequired,
};

export default LastBallRow;
