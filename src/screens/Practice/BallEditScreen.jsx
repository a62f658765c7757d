import { useNavigation, useRoute } from '@react-navigation/native';
import DeleteButton from '../../components/DeleteButton';
import BottomBar from '../../components/Layout/BottomBar';
import FlowLayout from '../../components/Layout/FlowLayout';
import QueryScreen from '../../components/Layout/QueryScreen';
import ScrollBody from '../../components/Layout/ScrollBody';
import PuttEditor from '../../components/Practice/PuttEditor';
import ShotEditor from '../../components/Practice/ShotEditor';
import UnsavedWritesBanner from '../../components/UnsavedWritesBanner';
import { getBallNoun, isPuttingSession } from '../../helpers/session.helper';
import useBallEditor from '../../hooks/Practice/useBallEditor';
import { useBallDetail } from '../../hooks/Practice/useSessionQueries';
import useSettings from '../../hooks/useSettings';

const BallEditScreen = () => {
  const navigation = useNavigation();
  const { sessionId, ballId } = useRoute().params;
  const { distanceUnit, puttUnit } = useSettings();
  const query = useBallDetail(sessionId, ballId);
  const { queue, changeBall, removeBall } = useBallEditor(query.data?.session, ballId);

  const handleDelete = async () => {
    await removeBall();
    navigation.goBack();
  };

  return (
    <QueryScreen title="Edit" query={query}>
      {({ session, clubs, ball, ballNumber }) => (
        <FlowLayout
          title={`Edit ${getBallNoun(session)} ${ballNumber}`}
          subtitle="Saved as you tap"
        >
          <UnsavedWritesBanner queue={queue} />
          <ScrollBody>
            {isPuttingSession(session) ? (
              <PuttEditor putt={ball} unit={puttUnit} onChange={changeBall} />
            ) : (
              <ShotEditor shot={ball} clubs={clubs} unit={distanceUnit} onChange={changeBall} />
            )}
            <DeleteButton
              label={`Delete ${getBallNoun(session)}`}
              message="It will be removed from this session and from your stats."
              onDelete={handleDelete}
            />
          </ScrollBody>
          <BottomBar label="Done" onPress={navigation.goBack} />
        </FlowLayout>
      )}
    </QueryScreen>
  );
};

export default BallEditScreen;
