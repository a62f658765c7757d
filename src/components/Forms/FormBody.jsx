import PropTypes from 'prop-types';
import { FormProvider, useFormState } from 'react-hook-form';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useSaveAction from '../../hooks/useSaveAction';
import { styles } from '../../styles/layout.styles';
import { sizes, spacing } from '../../theme';
import LeaveDialog from '../Dialogs/LeaveDialog';
import BottomBar from '../Layout/BottomBar';

// Keeps the focused field and its message above the bottom bar, which rides on the keyboard.
const KEYBOARD_CLEARANCE = sizes.loggingButton + 2 * spacing.md + spacing.xxxl;

/**
 * A full-screen form: scrolling fields over a submit button. Leaving with edits asks first, unless
 * `hasUnsavedInput` overrides the form's dirty state. `onSaved` receives `onSave`'s result.
 */
const FormBody = ({ form, submitLabel = 'Save', hasUnsavedInput, onSave, onSaved, children }) => {
  const insets = useSafeAreaInsets();
  const { isDirty } = useFormState({ control: form.control });
  const leaveGuard = useLeaveGuard(hasUnsavedInput ?? isDirty);
  const save = useSaveAction(async (values) => {
    const result = await onSave(values);
    leaveGuard.release();
    onSaved(result);
  });

  return (
    <FormProvider {...form}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <BottomBar
          label={submitLabel}
          hasFailed={save.hasFailed}
          onPress={form.handleSubmit(save.run)}
        />
      </KeyboardStickyView>
      <LeaveDialog leaveGuard={leaveGuard} />
    </FormProvider>
  );
};

FormBody.propTypes = {
  form: PropTypes.object.isRequired,
  submitLabel: PropTypes.string,
  hasUnsavedInput: PropTypes.bool,
  onSave: PropTypes.func.isRequired,
  onSaved: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

export default FormBody;
