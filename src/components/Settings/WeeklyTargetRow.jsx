import PropTypes from 'prop-types';
import useDisclosure from '../../hooks/useDisclosure';
import { weeklyTargetField } from '../../schemas/settings.schema';
import DetailRow from '../DetailRow';
import FieldDialog from '../Dialogs/FieldDialog';

const WeeklyTargetRow = ({ targetMin, onSave }) => {
  const dialog = useDisclosure();

  return (
    <>
      <DetailRow
        icon="timer-outline"
        label="Weekly target"
        value={`${targetMin} min`}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <FieldDialog
          title="Weekly target"
          label="Minutes a week"
          hint="It applies from this week. Past weeks keep the target they had."
          inputMode="numeric"
          schema={weeklyTargetField}
          defaultText={String(targetMin)}
          onSave={onSave}
          onClose={dialog.close}
        />
      )}
    </>
  );
};

WeeklyTargetRow.propTypes = {
  targetMin: PropTypes.number.isRequired,
  onSave: PropTypes.func.isRequired,
};

export default WeeklyTargetRow;
