import PropTypes from 'prop-types';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import useSaveAction from '../../hooks/useSaveAction';
import useSchemaForm from '../../hooks/useSchemaForm';
import TextField from '../Forms/TextField';
import ActionDialog from './ActionDialog';

/** A dialog with one text field. `onSave` receives the output of the field's `schema`. */
const FieldDialog = ({ title, schema, defaultText, onSave, onClose, ...fieldProps }) => {
  const form = useSchemaForm(z.object({ value: schema }), { value: defaultText });
  const save = useSaveAction(async ({ value }) => {
    await onSave(value);
    onClose();
  });
  const handleSubmit = () => form.handleSubmit(save.run)();
  // On iOS, autoFocus ignores selectTextOnFocus, so typing would append to the old value.
  const focusField = () => form.setFocus('value');

  return (
    <ActionDialog
      title={title}
      action={{ label: 'Save', variant: 'primary', onPress: handleSubmit }}
      hasFailed={save.hasFailed}
      hasInput
      onClose={onClose}
    >
      <FormProvider {...form}>
        <TextField
          name="value"
          selectTextOnFocus
          onLayout={focusField}
          onSubmitEditing={handleSubmit}
          {...fieldProps}
        />
      </FormProvider>
    </ActionDialog>
  );
};

FieldDialog.propTypes = {
  title: PropTypes.string.isRequired,
  schema: PropTypes.object.isRequired,
  defaultText: PropTypes.string.isRequired,
  onSave: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default FieldDialog;
