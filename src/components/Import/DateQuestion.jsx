import PropTypes from 'prop-types';
import { formatDay } from '../../helpers/day.helper';
import useCalendar from '../../hooks/useCalendar';
import useDisclosure from '../../hooks/useDisclosure';
import { createPlayedOnField } from '../../schemas/field.schema';
import DetailRow from '../DetailRow';
import FieldDialog from '../Dialogs/FieldDialog';
import Panel from '../Panel';

/** Asks for the day of the entries that have none. `subject` counts them, as in "36 shots". */
const DateQuestion = ({ subject, playedOn, onAnswer }) => {
  const { today } = useCalendar();
  const dialog = useDisclosure();

  return (
    <Panel caption="When was this?">
      <DetailRow
        icon="calendar-blank-outline"
        label={playedOn ? formatDay(playedOn) : 'Enter the date'}
        description={`The file has no readable date for ${subject}.`}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <FieldDialog
          title="When was this?"
          label="Date"
          schema={createPlayedOnField(today)}
          defaultText={formatDay(playedOn ?? today)}
          autoCorrect={false}
          onSave={onAnswer}
          onClose={dialog.close}
        />
      )}
    </Panel>
  );
};

DateQuestion.propTypes = {
  subject: PropTypes.string.isRequired,
  playedOn: PropTypes.string,
  onAnswer: PropTypes.func.isRequired,
};

export default DateQuestion;
