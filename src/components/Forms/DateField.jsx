import PropTypes from 'prop-types';
import { useFormContext } from 'react-hook-form';
import { DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates';
import { formatDay, getLocalDay, getLocalMidnight, parseTypedDay } from '../../helpers/day.helper';
import useDisclosure from '../../hooks/useDisclosure';
import IconAction from '../IconAction';
import TextField from './TextField';

const CALENDAR_LOCALE = 'en-GB';
registerTranslation(CALENDAR_LOCALE, enGB);

const convertToDate = (day) => (day ? getLocalMidnight(day) : undefined);

/** A date that can be typed, or picked from a calendar limited to `earliestDay`–`latestDay`. */
const DateField = ({ name, earliestDay, latestDay, ...fieldProps }) => {
  const { getValues, setValue } = useFormContext();
  const calendar = useDisclosure();

  const handlePick = ({ date }) => {
    if (date) {
      setValue(name, formatDay(getLocalDay(date)), { shouldDirty: true, shouldValidate: true });
    }
    calendar.close();
  };

  return (
    <>
      <TextField
        name={name}
        autoCorrect={false}
        accessory={
          <IconAction
            icon="calendar-blank-outline"
            label="Open calendar"
            tone="gold"
            onPress={calendar.open}
          />
        }
        {...fieldProps}
      />
      {calendar.isOpen && (
        <DatePickerModal
          visible
          mode="single"
          locale={CALENDAR_LOCALE}
          startWeekOnMonday
          allowEditing={false}
          date={convertToDate(parseTypedDay(getValues(name)))}
          validRange={{ startDate: convertToDate(earliestDay), endDate: convertToDate(latestDay) }}
          onChange={handlePick}
          onConfirm={handlePick}
          onDismiss={calendar.close}
        />
      )}
    </>
  );
};

DateField.propTypes = {
  name: PropTypes.string.isRequired,
  earliestDay: PropTypes.string,
  latestDay: PropTypes.string,
};

export default DateField;
