import PropTypes from 'prop-types';
import { UNIT_NAMES } from '../../constants/units.constants';
import { formatFieldDistance } from '../../helpers/units.helper';
import { createCarryField, createRequiredCarryField } from '../../schemas/ball.schema';
import FieldDialog from '../Dialogs/FieldDialog';

const CarryDialog = ({ carryYd, unit, isRequired = false, onSave, onClose }) => (
  <FieldDialog
    title="How far did it fly?"
    label={`Carry in ${UNIT_NAMES[unit]}`}
    inputMode="decimal"
    schema={isRequired ? createRequiredCarryField(unit) : createCarryField(unit, carryYd)}
    defaultText={formatFieldDistance(carryYd, unit)}
    onSave={onSave}
    onClose={onClose}
  />
);

CarryDialog.propTypes = {
  carryYd: PropTypes.number,
  unit: PropTypes.string.isRequired,
  isRequired: PropTypes.bool,
  onSave: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default CarryDialog;
