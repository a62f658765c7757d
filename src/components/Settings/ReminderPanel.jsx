import { View } from 'react-native';
import PropTypes from 'prop-types';
import { TimePickerModal } from 'react-native-paper-dates';
import useDisclosure from '../../hooks/useDisclosure';
import { styles } from '../../styles/choice.styles';
import { sizes } from '../../theme';
import ActionButton from '../ActionButton';
import AlertText from '../AlertText';
import AppIcon from '../AppIcon';
import ChoiceButton from '../ChoiceButton';
import DetailRow from '../DetailRow';
import Panel from '../Panel';
import SheetButton from '../SheetButton';
import Touchable from '../Touchable';

// Indexed like Date#getDay.
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 0].map((value) => ({
  value,
  label: WEEKDAY_NAMES[value],
}));

const formatTime = (...parts) => parts.map((part) => String(part).padStart(2, '0')).join(':');

const ReminderPanel = ({
  settings,
  reminder: { isRefused, changeReminder, openSystemSettings },
}) => {
  const { reminderEnabled, reminderWeekday, reminderHour, reminderMinute } = settings;
  const timePicker = useDisclosure();

  const handlePickTime = ({ hours, minutes }) => {
    // The 24-hour dial can report midnight as hour 24.
    changeReminder({ reminderHour: hours % 24, reminderMinute: minutes });
    timePicker.close();
  };

  return (
    <Panel>
      <Touchable
        role="switch"
        aria-label="Weekly reminder"
        aria-checked={reminderEnabled}
        onPress={() => changeReminder({ reminderEnabled: !reminderEnabled })}
      >
        <DetailRow
          icon="bell-outline"
          label="Weekly reminder"
          description="One notification a week, set on this phone."
        >
          <AppIcon
            name={reminderEnabled ? 'toggle-switch' : 'toggle-switch-off-outline'}
            tone={reminderEnabled ? 'gold' : 'quiet'}
            size={sizes.touchTarget}
          />
        </DetailRow>
      </Touchable>
      {isRefused && (
        <>
          <AlertText text="Notifications are turned off for Strikebook. Allow them in your phone’s settings, then switch the reminder on again." />
          <ActionButton label="Open phone settings" size="compact" onPress={openSystemSettings} />
        </>
      )}
      {reminderEnabled && (
        <View style={styles.row}>
          <SheetButton
            icon="calendar-blank-outline"
            label={WEEKDAY_NAMES[reminderWeekday]}
            title="Reminder day"
            options={WEEKDAY_OPTIONS}
            value={reminderWeekday}
            onChange={(weekday) => changeReminder({ reminderWeekday: weekday })}
          />
          <ChoiceButton
            role="button"
            icon="clock-outline"
            label={formatTime(reminderHour, reminderMinute)}
            onPress={timePicker.open}
          />
        </View>
      )}
      {timePicker.isOpen && (
        <TimePickerModal
          visible
          use24HourClock
          locale="en-GB"
          label="Reminder time"
          hours={reminderHour}
          minutes={reminderMinute}
          onConfirm={handlePickTime}
          onDismiss={timePicker.close}
        />
      )}
    </Panel>
  );
};

ReminderPanel.propTypes = {
  settings: PropTypes.object.isRequired,
  reminder: PropTypes.object.isRequired,
};

export default ReminderPanel;
