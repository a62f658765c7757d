import PropTypes from 'prop-types';
import ConfirmDialog from './ConfirmDialog';

const LeaveDialog = ({ leaveGuard }) =>
  leaveGuard.isBlocking && (
    <ConfirmDialog
      title="Leave without saving?"
      message="What you have just entered here isn’t saved yet."
      confirmLabel="Leave"
      onConfirm={leaveGuard.leave}
      onClose={leaveGuard.stay}
    />
  );

LeaveDialog.propTypes = { leaveGuard: PropTypes.object.isRequired };

export default LeaveDialog;
