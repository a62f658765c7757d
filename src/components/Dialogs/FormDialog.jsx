import PropTypes from 'prop-types';
import { FormProvider } from 'react-hook-form';
import useSaveAction from '../../hooks/useSaveAction';
import useSchemaForm from '../../hooks/useSchemaForm';
import ActionDialog from './ActionDialog';

/** A short form in a dialog. `children(submit)` renders its fields. */
const FormDialog = ({ title, schema, defaultValues, onSave, onClose, children }) => {
  const form = useSchemaForm(schema, defaultValues);
  const save = useSaveAction(async (values) => {
    await onSave(values);
    onClose();
  });
  const submit = form.handleSubmit((values) => save.run(values));

  return (
    <ActionDialog
      title={title}
      action={{ label: 'Save', variant: 'primary', onPress: submit }}
      hasFailed={save.hasFailed}
      hasInput
      onClose={onClose}
    >
      <FormProvider {...form}>{children(submit)}</FormProvider>
    </ActionDialog>
  );
};

FormDialog.propTypes = {
  title: PropTypes.string.isRequired,
  schema: PropTypes.object.isRequired,
  defaultValues: PropTypes.object.isRequired,
  onSave: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.func.isRequired,
};

export default FormDialog;
