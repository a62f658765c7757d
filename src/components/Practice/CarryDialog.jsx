import PropTypes from 'prop-types';
import { UNIT_NAMES } from '../../constants/units.constants';
import { formatFieldDistance } from '../../helpers/units.helper';
import { createCarryField } from '../../schemas/ball.schema';
import FieldDialog from '../Dialogs/FieldDialog';

const CarryDialog = ({ carryYd, unit, onSave, onClose }) => (
  <FieldDialog
    title="How far did it fly?"
    label={`Carry in ${UNIT_NAMES[unit]}`}
    inputMode="decimal"
    schema={createCarryField(unit, carryYd)}
    defaultText={formatFieldDistance(carryYd, unit)}
    onSave={onSave}
    onClose={onClose}
  />
);

CarryDialog.propTypes = {
  carryYd: PropTypes.number,
  unit: PropTypes.string.isRequired,
  onSave: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default CarryDialog;
