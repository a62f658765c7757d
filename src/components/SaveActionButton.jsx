import PropTypes from 'prop-types';
import useSaveAction from '../hooks/useSaveAction';
import ActionButton from './ActionButton';
import RetryBanner from './RetryBanner';

/** A button whose async `onPress` runs once at a time and offers Retry after a failure. */
const SaveActionButton = ({ onPress, ...buttonProps }) => {
  const action = useSaveAction(onPress);

  return (
    <>
      {action.hasFailed && <RetryBanner onRetry={action.retry} />}
      <ActionButton onPress={action.run} {...buttonProps} />
    </>
  );
};

SaveActionButton.propTypes = { onPress: PropTypes.func.isRequired };

export default SaveActionButton;
