import { View } from 'react-native';
import PropTypes from 'prop-types';
import { commonStyles } from '../styles/common.styles';
import { sizes } from '../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';

/** A short line of text behind an icon. */
const Note = ({ text, icon = 'information-outline', tone = 'quiet' }) => (
  <View style={[commonStyles.row, commonStyles.shrink]}>
    <AppIcon name={icon} tone={tone} size={sizes.smallIcon} />
    <AppText variant="small" tone={tone} style={commonStyles.shrink}>
      {text}
    </AppText>
  </View>
);

Note.propTypes = {
  text: PropTypes.string.isRequired,
  icon: PropTypes.string,
  tone: PropTypes.string,
};

export default Note;
