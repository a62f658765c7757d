import PropTypes from 'prop-types';
import { styles } from '../styles/button.styles';
import { sizes } from '../theme';
import AppIcon from './AppIcon';
import Touchable from './Touchable';

const IconAction = ({ icon, label, tone, style, ...touchableProps }) => (
  <Touchable aria-label={label} style={[styles.icon, style]} {...touchableProps}>
    <AppIcon name={icon} tone={tone} size={sizes.largeIcon} />
  </Touchable>
);

IconAction.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  tone: PropTypes.string,
  style: PropTypes.any,
};

export default IconAction;
