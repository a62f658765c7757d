import { View } from 'react-native';
import PropTypes from 'prop-types';
import useDoubleTapGuard from '../../hooks/useDoubleTapGuard';
import { styles } from '../../styles/layout.styles';
import ActionButton from '../ActionButton';
import RetryBanner from '../RetryBanner';

/** The screen's one gold action. After a failure, Retry repeats `onPress`. */
const BottomBar = ({ hasFailed = false, onPress, ...buttonProps }) => {
  const blockSecondTap = useDoubleTapGuard();

  const handlePress = () => {
    blockSecondTap();
    onPress();
  };

  return (
    <View style={styles.bottomBar}>
      {hasFailed && <RetryBanner onRetry={onPress} />}
      <ActionButton variant="primary" onPress={handlePress} {...buttonProps} />
    </View>
  );
};

BottomBar.propTypes = { hasFailed: PropTypes.bool, onPress: PropTypes.func.isRequired };

export default BottomBar;
