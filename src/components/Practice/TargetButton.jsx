import PropTypes from 'prop-types';
import { UNIT_NAMES } from '../../constants/units.constants';
import { describeTarget } from '../../helpers/shot.helper';
import { formatFieldDistance } from '../../helpers/units.helper';
import useDisclosure from '../../hooks/useDisclosure';
import { createTargetField } from '../../schemas/ball.schema';
import ChoiceButton from '../ChoiceButton';
import FieldDialog from '../Dialogs/FieldDialog';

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
        <FieldDialog
          title="What are you aiming at?"
          label="Target or distance"
          hint={`A few words, or just a distance in ${UNIT_NAMES[unit]}.`}
          schema={createTargetField(unit, target.targetYd)}
          defaultText={target.targetText ?? formatFieldDistance(target.targetYd, unit)}
          onSave={onChange}
          onClose={dialog.close}
        />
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
