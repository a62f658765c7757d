import { useNavigation, useRoute } from '@react-navigation/native';
import DeleteButton from '../../components/DeleteButton';
import BottomBar from '../../components/Layout/BottomBar';
import FlowLayout from '../../components/Layout/FlowLayout';
import QueryScreen from '../../components/Layout/QueryScreen';
import ScrollBody from '../../components/Layout/ScrollBody';
import BlankHolesDialog from '../../components/Rounds/BlankHolesDialog';
import RoundCard from '../../components/Rounds/RoundCard';
import RoundScorePanel from '../../components/Rounds/RoundScorePanel';
import RoundStats from '../../components/Rounds/RoundStats';
import { ROUTES } from '../../constants/routes.constants';
import { isRoundComplete, isTotalOnly } from '../../helpers/round.helper';
import { describeTees, getCourseName } from '../../helpers/roundText.helper';
import useRoundActions from '../../hooks/Rounds/useRoundActions';
import useRoundFinish from '../../hooks/Rounds/useRoundFinish';
import { useRound } from '../../hooks/Rounds/useRoundQueries';
import useSaveAction from '../../hooks/useSaveAction';

const RoundSummaryScreen = () => {
  const navigation = useNavigation();
  const { roundId } = useRoute().params;
  const query = useRound(roundId);
  const { removeRound } = useRoundActions();
  const { requestFinish, finishRound, blankHolesDialog } = useRoundFinish(roundId);
  const finish = useSaveAction(requestFinish);

  const handleSelectHole = (holeNumber) =>
    navigation.navigate(ROUTES.SCORECARD, { roundId, holeNumber }, { pop: true });

  const handleDelete = async () => {
    await removeRound(roundId);
    navigation.popToTop();
  };

  return (
    <QueryScreen title="Round" query={query}>
      {(round) => (
        <FlowLayout
          title={getCourseName(round)}
          subtitle={describeTees(round)}
          actionLabel="Edit"
          onAction={() => navigation.navigate(ROUTES.ROUND_SETUP, { roundId })}
        >
          <ScrollBody>
            <RoundScorePanel round={round} />
            {!isTotalOnly(round) && (
              <>
                <RoundCard holes={round.holes} onSelectHole={handleSelectHole} />
                <RoundStats holes={round.holes} />
              </>
            )}
            <DeleteButton
              label="Delete round"
              message="The round and its scores will be deleted, and your handicap estimate worked out again. This can’t be undone."
              onDelete={handleDelete}
            />
          </ScrollBody>
          {!isRoundComplete(round) && (
            <BottomBar label="Finish" hasFailed={finish.hasFailed} onPress={finish.run} />
          )}
          {blankHolesDialog.isOpen && (
            <BlankHolesDialog
              round={round}
              onGoToHole={handleSelectHole}
              onFinish={finishRound}
              onClose={blankHolesDialog.close}
            />
          )}
        </FlowLayout>
      )}
    </QueryScreen>
  );
};

export default RoundSummaryScreen;
