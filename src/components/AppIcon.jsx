import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import PropTypes from 'prop-types';
import { colors, sizes } from '../theme';

/** A decorative icon, hidden from screen readers. */
const AppIcon = ({ name, tone = 'text', size = sizes.icon }) => (
  <MaterialCommunityIcons name={name} color={colors[tone]} size={size} aria-hidden />
);

AppIcon.propTypes = {
  name: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(Object.keys(colors)),
  size: PropTypes.number,
};

export default AppIcon;
