import { View } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import DateField from '../../components/Forms/DateField';
import FieldRow from '../../components/Forms/FieldRow';
import FormBody from '../../components/Forms/FormBody';
import StarField from '../../components/Forms/StarField';
import TextField from '../../components/Forms/TextField';
import FlowLayout from '../../components/Layout/FlowLayout';
import QueryScreen from '../../components/Layout/QueryScreen';
import QueueRetryBanner from '../../components/QueueRetryBanner';
import { JOURNAL_RATING_LABELS, JOURNAL_TEXT_LABELS } from '../../constants/practice.constants';
import { ROUTES } from '../../constants/routes.constants';
import { getSessionName } from '../../helpers/session.helper';
import useJournalForm from '../../hooks/Practice/useJournalForm';
import { useLoggerDetail } from '../../hooks/Practice/useSessionQueries';
import useCalendar from '../../hooks/useCalendar';
import useFinishFlow from '../../hooks/useFinishFlow';

const JournalForm = ({ detail }) => {
  const navigation = useNavigation();
  const finishFlow = useFinishFlow();
  const { today } = useCalendar();
  const { form, queue, hasUnsavedInput, wasComplete, saveJournal } = useJournalForm(detail);

  const handleSaved = () => {
    if (wasComplete) navigation.goBack();
    else finishFlow(ROUTES.SESSION_DETAIL, { sessionId: detail.session.id });
  };

  return (
    <FlowLayout title="Journal" subtitle={`${getSessionName(detail.session)} · kept as you type`}>
      <QueueRetryBanner queue={queue} />
      <FormBody
        form={form}
        hasUnsavedInput={hasUnsavedInput}
        onSave={saveJournal}
        onSaved={handleSaved}
      >
        <View>
          {Object.entries(JOURNAL_RATING_LABELS).map(([name, label]) => (
            <StarField key={name} name={name} label={label} />
          ))}
        </View>
        <FieldRow>
          <DateField name="playedOn" label="Date" latestDay={today} />
          <TextField
            name="durationMin"
            label="Duration (min)"
            inputMode="numeric"
            selectTextOnFocus
          />
        </FieldRow>
        {Object.entries(JOURNAL_TEXT_LABELS).map(([name, label]) => (
          <TextField key={name} name={name} label={label} multiline />
        ))}
      </FormBody>
    </FlowLayout>
  );
};

JournalForm.propTypes = { detail: PropTypes.object.isRequired };

const JournalScreen = () => {
  const query = useLoggerDetail(useRoute().params.sessionId);

  return (
    <QueryScreen title="Journal" query={query}>
      {(detail) => <JournalForm detail={detail} />}
    </QueryScreen>
  );
};

export default JournalScreen;
