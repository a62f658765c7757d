import PropTypes from 'prop-types';
import { UNIT_NAMES } from '../../constants/units.constants';
import { formatFieldNumber } from '../../helpers/format.helper';
import { describeTarget } from '../../helpers/shot.helper';
import { getDisplayDistance } from '../../helpers/units.helper';
import useDisclosure from '../../hooks/useDisclosure';
import { createTargetFormSchema } from '../../schemas/ball.schema';
import ChoiceButton from '../ChoiceButton';
import FormDialog from '../Dialogs/FormDialog';
import TextField from '../Forms/TextField';

const TargetButton = ({ target, unit, onChange }) => {
  const dialog = useDisclosure();
  const description = describeTarget(target, unit);

  return (
    <>
      <ChoiceButton
        role="button"
        label={description ? `Target: ${description}` : 'Target'}
        icon="target"
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <FormDialog
          title="What are you aiming at?"
          schema={createTargetFormSchema(unit, target.targetYd)}
          defaultValues={{
            target:
              target.targetText ?? formatFieldNumber(getDisplayDistance(target.targetYd, unit)),
          }}
          onSave={(values) => onChange(values.target)}
          onClose={dialog.close}
        >
          {(submit) => (
            <TextField
              name="target"
              label="Target or distance"
              hint={`A few words, or just a distance in ${UNIT_NAMES[unit]}.`}
              autoFocus
              selectTextOnFocus
              onSubmitEditing={submit}
            />
          )}
        </FormDialog>
      )}
    </>
  );
};

TargetButton.propTypes = {
  target: PropTypes.shape({ targetText: PropTypes.string, targetYd: PropTypes.number }).isRequired,
  unit: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default TargetButton;
