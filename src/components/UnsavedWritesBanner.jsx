import { memo } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import useLeaveGuard from '../hooks/useLeaveGuard';
import { styles } from '../styles/layout.styles';
import LeaveDialog from './Dialogs/LeaveDialog';
import RetryBanner from './RetryBanner';

/** Shows the writes that a `useWriteQueue` queue is holding, and guards the screen meanwhile. */
const UnsavedWritesBanner = ({ queue }) => {
  const hasUnsavedWrites = queue.unsavedText !== '';
  const leaveGuard = useLeaveGuard(hasUnsavedWrites);

  if (!hasUnsavedWrites) return null;
  return (
    <View style={styles.inset}>
      <RetryBanner message={`Couldn’t save: ${queue.unsavedText}`} onRetry={queue.retry} />
      <LeaveDialog leaveGuard={leaveGuard} />
    </View>
  );
};

UnsavedWritesBanner.propTypes = {
  queue: PropTypes.shape({
    unsavedText: PropTypes.string.isRequired,
    retry: PropTypes.func.isRequired,
  }).isRequired,
};

export default memo(UnsavedWritesBanner);
