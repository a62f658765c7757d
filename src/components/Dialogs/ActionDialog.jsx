import { ScrollView, View } from 'react-native';
import PropTypes from 'prop-types';
import { Dialog, Portal } from 'react-native-paper';
import { commonStyles } from '../../styles/common.styles';
import { styles } from '../../styles/overlay.styles';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import RetryBanner from '../RetryBanner';

/** A dialog with Cancel and one `action` (ActionButton props). Mount it only while it is open. */
const ActionDialog = ({ title, action, hasFailed, hasInput = false, onClose, children }) => (
  <Portal>
    <Dialog
      visible
      dismissable={false}
      dismissableBackButton
      onDismiss={onClose}
      style={[styles.dialog, hasInput && styles.dialogAboveKeyboard]}
    >
      <ScrollView
        role="dialog"
        aria-label={title}
        contentContainerStyle={styles.dialogContent}
        keyboardShouldPersistTaps="handled"
      >
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {children}
        {hasFailed && <RetryBanner onRetry={action.onPress} />}
        <View style={commonStyles.equalRow}>
          <ActionButton label="Cancel" size="compact" style={commonStyles.fill} onPress={onClose} />
          <ActionButton size="compact" style={commonStyles.fill} {...action} />
        </View>
      </ScrollView>
    </Dialog>
  </Portal>
);

ActionDialog.propTypes = {
  title: PropTypes.string.isRequired,
  action: PropTypes.shape({ onPress: PropTypes.func.isRequired }).isRequired,
  hasFailed: PropTypes.bool.isRequired,
  hasInput: PropTypes.bool,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

export default ActionDialog;
