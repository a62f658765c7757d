import PropTypes from 'prop-types';
import useSaveAction from '../../hooks/useSaveAction';
import AppText from '../AppText';
import ActionDialog from './ActionDialog';

const ConfirmDialog = ({ title, message, confirmLabel, onConfirm, onClose }) => {
  const confirmation = useSaveAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <ActionDialog
      title={title}
      action={{ label: confirmLabel, variant: 'warning', onPress: confirmation.run }}
      hasFailed={confirmation.hasFailed}
      onClose={onClose}
    >
      <AppText tone="quiet">{message}</AppText>
    </ActionDialog>
  );
};

ConfirmDialog.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  confirmLabel: PropTypes.string.isRequired,
  onConfirm: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default ConfirmDialog;
