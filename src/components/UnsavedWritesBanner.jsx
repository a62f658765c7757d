import { memo } from 'react';
import PropTypes from 'prop-types';
import useLeaveGuard from '../hooks/useLeaveGuard';
import LeaveDialog from './Dialogs/LeaveDialog';
import QueueRetryBanner from './QueueRetryBanner';

/** A QueueRetryBanner that also asks before the screen is left with writes still held. */
const UnsavedWritesBanner = ({ queue }) => {
  const hasUnsavedWrites = queue.unsavedText !== '';
  const leaveGuard = useLeaveGuard(hasUnsavedWrites);

  if (!hasUnsavedWrites) return null;
  return (
    <>
      <QueueRetryBanner queue={queue} />
      <LeaveDialog leaveGuard={leaveGuard} />
    </>
  );
};

UnsavedWritesBanner.propTypes = { queue: PropTypes.object.isRequired };

export default memo(UnsavedWritesBanner);
