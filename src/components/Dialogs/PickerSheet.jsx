import { useEffect } from 'react';
import { Modal, Pressable, View } from 'react-native';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import PropTypes from 'prop-types';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useDoubleTapGuard from '../../hooks/useDoubleTapGuard';
import { styles } from '../../styles/overlay.styles';
import { spacing } from '../../theme';
import AppText from '../AppText';

// The library's default handle and background announce themselves as sliders.
const SheetHandle = () => <View style={styles.sheetHandle} />;

/** A bottom sheet sized to its content. Mount it only while it is open. */
const PickerSheet = ({ title, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const blockSecondTap = useDoubleTapGuard();
  useEffect(() => blockSecondTap, [blockSecondTap]);

  return (
    // Modal supplies Android's Back handling and confines screen-reader focus.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Pressable
          role="button"
          aria-label="Close"
          style={styles.sheetBackdrop}
          onPress={onClose}
        />
        <View style={styles.sheetColumn}>
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            topInset={insets.top + spacing.xxxl}
            style={styles.sheet}
            onClose={onClose}
          >
            <BottomSheetScrollView>
              <View style={[styles.sheetContent, { paddingBottom: insets.bottom + spacing.lg }]}>
                <AppText variant="heading" role="heading">
                  {title}
                </AppText>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
};

PickerSheet.propTypes = {
  title: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

export default PickerSheet;
