import { useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import PropTypes from 'prop-types';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import useDoubleTapGuard from '../../hooks/useDoubleTapGuard';
import { commonStyles } from '../../styles/common.styles';
import { styles } from '../../styles/overlay.styles';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import RetryBanner from '../RetryBanner';

const MAX_HEIGHT_RATIO = 0.8;

/** A dialog with Cancel and one `action` (ActionButton props). Mount it only while it is open. */
const ActionDialog = ({
  title,
  action,
  hasFailed = false,
  hasInput = false,
  onClose,
  children,
}) => {
  // On iOS, Paper would resolve a percentage against the dialog's own height.
  const maxHeight = MAX_HEIGHT_RATIO * useSafeAreaFrame().height;
  const blockSecondTap = useDoubleTapGuard();

  useEffect(() => {
    if (!hasInput) Keyboard.dismiss();
    return blockSecondTap;
  }, [hasInput, blockSecondTap]);

  return (
    <Portal>
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={onClose}
        style={[styles.dialog, { maxHeight }, hasInput && styles.dialogAboveKeyboard]}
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
            <ActionButton
              label="Cancel"
              size="compact"
              style={commonStyles.fill}
              onPress={onClose}
            />
            <ActionButton size="compact" style={commonStyles.fill} {...action} />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
};

ActionDialog.propTypes = {
  title: PropTypes.string.isRequired,
  action: PropTypes.shape({ onPress: PropTypes.func.isRequired }).isRequired,
  hasFailed: PropTypes.bool,
  hasInput: PropTypes.bool,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

export default ActionDialog;
