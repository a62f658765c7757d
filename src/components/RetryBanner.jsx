import { View } from 'react-native';
import PropTypes from 'prop-types';
import { commonStyles } from '../styles/common.styles';
import { styles } from '../styles/surface.styles';
import AlertText from './AlertText';
import LinkButton from './LinkButton';

const RetryBanner = ({ message = 'Couldn’t save that. Nothing is lost.', onRetry }) => (
  <View style={styles.banner}>
    <AlertText text={message} style={commonStyles.fill} />
    {onRetry && <LinkButton label="Retry" onPress={onRetry} />}
  </View>
);

RetryBanner.propTypes = { message: PropTypes.string, onRetry: PropTypes.func };

export default RetryBanner;
