import { Pressable } from 'react-native';
import PropTypes from 'prop-types';
import { commonStyles } from '../styles/common.styles';

/** The base of every control: a button role with pressed and disabled feedback. */
const Touchable = ({ style, isDisabled = false, onPress, ...pressableProps }) => (
  <Pressable
    role="button"
    disabled={isDisabled}
    onPress={() => onPress()}
    style={({ pressed }) => [
      style,
      pressed && commonStyles.pressed,
      isDisabled && commonStyles.disabled,
    ]}
    {...pressableProps}
  />
);

Touchable.propTypes = {
  style: PropTypes.any,
  isDisabled: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};

export default Touchable;
