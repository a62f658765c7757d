import { View } from 'react-native';
import PropTypes from 'prop-types';
import { commonStyles } from '../styles/common.styles';
import { styles } from '../styles/layout.styles';
import AppText from './AppText';
import StatusMessage from './StatusMessage';

const NEWER_JOURNAL_MESSAGE =
  'It was saved by a newer version of Strikebook. Update the app to open it. Nothing has been changed or deleted.';
const OPEN_FAILURE_MESSAGE =
  'Nothing has been changed or deleted. Check that this device has free storage. If Retry doesn’t help, close Strikebook fully and open it again.';

/** Fills the window while the database opens, or after it failed to. */
const StartupStatus = ({ hasFailed, isNewerJournal = false, onRetry }) => (
  <View style={styles.centered}>
    {hasFailed ? (
      <StatusMessage
        title="Your journal couldn’t be opened"
        message={isNewerJournal ? NEWER_JOURNAL_MESSAGE : OPEN_FAILURE_MESSAGE}
        actionLabel="Retry"
        onAction={onRetry}
      />
    ) : (
      <AppText tone="quiet" style={commonStyles.centerText}>
        Opening your journal…
      </AppText>
    )}
  </View>
);

StartupStatus.propTypes = {
  hasFailed: PropTypes.bool.isRequired,
  isNewerJournal: PropTypes.bool,
  onRetry: PropTypes.func.isRequired,
};

export default StartupStatus;
