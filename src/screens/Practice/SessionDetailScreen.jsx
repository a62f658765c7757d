import { useNavigation, useRoute } from '@react-navigation/native';
import ActionButton from '../../components/ActionButton';
import DeleteButton from '../../components/DeleteButton';
import DrillResult from '../../components/Drills/DrillResult';
import FlowLayout from '../../components/Layout/FlowLayout';
import QueryScreen from '../../components/Layout/QueryScreen';
import ScrollBody from '../../components/Layout/ScrollBody';
import JournalSummary from '../../components/Practice/JournalSummary';
import PuttResults from '../../components/Practice/PuttResults';
import ShotResults from '../../components/Practice/ShotResults';
import { ROUTES } from '../../constants/routes.constants';
import { formatDay } from '../../helpers/day.helper';
import { formatCount, joinParts } from '../../helpers/format.helper';
import { getBallNoun, getSessionName, isPuttingSession } from '../../helpers/session.helper';
import useSessionActions from '../../hooks/Practice/useSessionActions';
import { useSessionDetail } from '../../hooks/Practice/useSessionQueries';
import useSettings from '../../hooks/useSettings';

const SessionDetailScreen = () => {
  const navigation = useNavigation();
  const { sessionId } = useRoute().params;
  const { distanceUnit, puttUnit } = useSettings();
  const { removeSession } = useSessionActions();
  const query = useSessionDetail(sessionId);

  const handleDelete = async () => {
    await removeSession(sessionId);
    navigation.goBack();
  };

  return (
    <QueryScreen title="Session" query={query}>
      {({ session, balls, clubs, drill }) => (
        <FlowLayout
          title={getSessionName(session)}
          subtitle={joinParts([
            formatDay(session.playedOn),
            session.durationMin && `${session.durationMin} min`,
          ])}
          actionLabel="Edit"
          onAction={() => navigation.navigate(ROUTES.JOURNAL, { sessionId })}
        >
          <ScrollBody>
            {drill && <DrillResult detail={query.data} />}
            <JournalSummary session={session} />
            {balls.length > 0 && (
              <>
                {isPuttingSession(session) ? (
                  <PuttResults putts={balls} unit={puttUnit} />
                ) : (
                  <ShotResults shots={balls} clubs={clubs} unit={distanceUnit} />
                )}
                <ActionButton
                  label={`All ${getBallNoun(session)}s`}
                  icon="format-list-numbered"
                  onPress={() => navigation.navigate(ROUTES.BALL_LIST, { sessionId })}
                />
              </>
            )}
            <DeleteButton
              label="Delete session"
              message={`Its journal and ${formatCount(balls.length, getBallNoun(session))} will be deleted. This can’t be undone.`}
              onDelete={handleDelete}
            />
          </ScrollBody>
        </FlowLayout>
      )}
    </QueryScreen>
  );
};

export default SessionDetailScreen;
