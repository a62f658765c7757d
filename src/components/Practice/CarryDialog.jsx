import PropTypes from 'prop-types';
import { UNIT_NAMES } from '../../constants/units.constants';
import { formatFieldNumber } from '../../helpers/format.helper';
import { getDisplayDistance } from '../../helpers/units.helper';
import { createCarryFormSchema } from '../../schemas/ball.schema';
import FormDialog from '../Dialogs/FormDialog';
import TextField from '../Forms/TextField';

const CarryDialog = ({ carryYd, unit, onSave, onClose }) => (
  <FormDialog
    title="How far did it fly?"
    schema={createCarryFormSchema(unit, carryYd)}
    defaultValues={{ carryYd: formatFieldNumber(getDisplayDistance(carryYd, unit)) }}
    onSave={onSave}
    onClose={onClose}
  >
    {(submit) => (
      <TextField
        name="carryYd"
        label={`Carry in ${UNIT_NAMES[unit]}`}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
      />
    )}
  </FormDialog>
);

CarryDialog.propTypes = {
  carryYd: PropTypes.number,
  unit: PropTypes.string.isRequired,
  onSave: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default CarryDialog;
