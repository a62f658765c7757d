import PropTypes from 'prop-types';
import useDisclosure from '../hooks/useDisclosure';
import ActionButton from './ActionButton';
import ConfirmDialog from './Dialogs/ConfirmDialog';

/** A destructive action that asks first. `message` says what will be removed. */
const DeleteButton = ({ label, message, onDelete }) => {
  const dialog = useDisclosure();

  return (
    <>
      <ActionButton
        label={label}
        icon="trash-can-outline"
        variant="warning"
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={`${label}?`}
          message={message}
          confirmLabel="Delete"
          onConfirm={onDelete}
          onClose={dialog.close}
        />
      )}
    </>
  );
};

DeleteButton.propTypes = {
  label: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  onDelete: PropTypes.func.isRequired,
};

export default DeleteButton;
