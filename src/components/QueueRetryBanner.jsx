import { View } from 'react-native';
import PropTypes from 'prop-types';
import { styles } from '../styles/layout.styles';
import RetryBanner from './RetryBanner';

/** Lists the writes that a `useWriteQueue` queue is holding, if any, with Retry. */
const QueueRetryBanner = ({ queue }) =>
  queue.unsavedText !== '' && (
    <View style={styles.inset}>
      <RetryBanner message={`Couldn’t save: ${queue.unsavedText}`} onRetry={queue.retry} />
    </View>
  );

QueueRetryBanner.propTypes = { queue: PropTypes.object.isRequired };

export default QueueRetryBanner;
