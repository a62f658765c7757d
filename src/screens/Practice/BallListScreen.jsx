import { View } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import DetailRow from '../../components/DetailRow';
import FlowLayout from '../../components/Layout/FlowLayout';
import ListBody from '../../components/Layout/ListBody';
import QueryScreen from '../../components/Layout/QueryScreen';
import StatusMessage from '../../components/StatusMessage';
import { ROUTES } from '../../constants/routes.constants';
import { describePutt } from '../../helpers/putt.helper';
import { getBallNoun, isPuttingSession } from '../../helpers/session.helper';
import { describeShot, describeTarget } from '../../helpers/shot.helper';
import { useSessionDetail } from '../../hooks/Practice/useSessionQueries';
import useSettings from '../../hooks/useSettings';
import { styles } from '../../styles/practice.styles';

const describeBallRow = (ball, { session, clubs }, { distanceUnit, puttUnit }) => {
  if (isPuttingSession(session)) return { text: describePutt(ball, puttUnit) };
  const target = describeTarget(ball, distanceUnit);
  return {
    text: describeShot(ball, clubs, distanceUnit),
    description: target && `Target: ${target}`,
  };
};

const BallListScreen = () => {
  const navigation = useNavigation();
  const { sessionId } = useRoute().params;
  const settings = useSettings();
  const query = useSessionDetail(sessionId);

  const renderBall = (ball, index) => {
    const { text, description } = describeBallRow(ball, query.data, settings);
    return (
      <View style={styles.ballRow}>
        <DetailRow
          label={`${query.data.balls.length - index}. ${text}`}
          description={description}
          onPress={() => navigation.navigate(ROUTES.BALL_EDIT, { sessionId, ballId: ball.id })}
        />
      </View>
    );
  };

  return (
    <QueryScreen title="Practice" query={query}>
      {({ session, balls }) => (
        <FlowLayout title={`All ${getBallNoun(session)}s`} subtitle="Tap one to edit or delete it">
          <ListBody
            items={balls.toReversed()}
            renderItem={renderBall}
            emptyState={
              <StatusMessage
                icon="golf-tee"
                title={`No ${getBallNoun(session)}s in this session`}
              />
            }
          />
        </FlowLayout>
      )}
    </QueryScreen>
  );
};

export default BallListScreen;
