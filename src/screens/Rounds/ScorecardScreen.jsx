import { useCallback, useMemo } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import FlowLayout from '../../components/Layout/FlowLayout';
import LoggingBody from '../../components/Layout/LoggingBody';
import QueryScreen from '../../components/Layout/QueryScreen';
import BlankHolesDialog from '../../components/Rounds/BlankHolesDialog';
import HoleActions from '../../components/Rounds/HoleActions';
import HoleDetailControls from '../../components/Rounds/HoleDetailControls';
import HolePanel from '../../components/Rounds/HolePanel';
import HoleStrip from '../../components/Rounds/HoleStrip';
import StrokePicker from '../../components/Rounds/StrokePicker';
import UnsavedWritesBanner from '../../components/UnsavedWritesBanner';
import { ROUTES } from '../../constants/routes.constants';
import { isRoundComplete } from '../../helpers/round.helper';
import { describeTees, getCourseName } from '../../helpers/roundText.helper';
import useRoundFinish from '../../hooks/Rounds/useRoundFinish';
import { useScorecardRound } from '../../hooks/Rounds/useRoundQueries';
import useScorecard from '../../hooks/Rounds/useScorecard';

const Scorecard = ({ round, updateData }) => {
  const navigation = useNavigation();
  const { hole, rejection, queue, actions } = useScorecard(round, updateData);
  const { requestFinish, finishRound, blankHolesDialog } = useRoundFinish(round.id);
  const { enqueue } = queue;
  const roundId = round.id;
  const holeId = hole.id;

  const handleTap = useCallback(
    (label, field, value) => actions.recordTap({ label, holeId, field, value }),
    [actions, holeId],
  );

  // Queued, so the card opens only after every earlier tap is saved.
  const handleShowCard = useCallback(() => {
    const run = () => navigation.navigate(ROUTES.ROUND_SUMMARY, { roundId }, { pop: true });
    enqueue({ label: 'Card', key: 'card', run });
  }, [navigation, roundId, enqueue]);

  const getErrorMessage = (field) => (rejection?.field === field ? rejection.message : undefined);

  const isComplete = isRoundComplete(round);
  const nextNumber = hole === round.holes.at(-1) ? null : hole.number + 1;
  const nextAction = useMemo(() => {
    if (nextNumber) return { nextLabel: 'Next hole', onNext: () => actions.goToHole(nextNumber) };
    if (isComplete) return { nextLabel: 'Done', onNext: handleShowCard };
    return {
      nextLabel: 'Finish',
      onNext: () => enqueue({ label: 'Finish', key: 'finish', run: requestFinish }),
    };
  }, [nextNumber, isComplete, actions, enqueue, handleShowCard, requestFinish]);

  return (
    <FlowLayout
      title={getCourseName(round)}
      subtitle={describeTees(round)}
      actionLabel="Card"
      onAction={handleShowCard}
    >
      <UnsavedWritesBanner queue={queue} />
      <LoggingBody
        figures={
          <>
            <HoleStrip holes={round.holes} currentHole={hole} onSelect={actions.goToHole} />
            <HolePanel hole={hole} holes={round.holes} onTap={handleTap} />
          </>
        }
      >
        {['score', 'putts'].map((field) => (
          <StrokePicker
            key={field}
            field={field}
            par={hole.par}
            value={hole[field]}
            errorMessage={getErrorMessage(field)}
            onTap={handleTap}
          />
        ))}
        <HoleDetailControls
          par={hole.par}
          tee={hole.tee}
          penalties={hole.penalties}
          greensideBunker={hole.greensideBunker}
          penaltiesError={getErrorMessage('penalties')}
          onTap={handleTap}
        />
        <HoleActions
          canUndo={round.canUndo}
          isPickedUp={hole.pickedUp}
          onUndo={actions.undo}
          onTap={handleTap}
          {...nextAction}
        />
      </LoggingBody>
      {blankHolesDialog.isOpen && (
        <BlankHolesDialog
          round={round}
          onGoToHole={actions.goToHole}
          onFinish={finishRound}
          onClose={blankHolesDialog.close}
        />
      )}
    </FlowLayout>
  );
};

Scorecard.propTypes = { round: PropTypes.object.isRequired, updateData: PropTypes.func.isRequired };

const ScorecardScreen = () => {
  const query = useScorecardRound(useRoute().params.roundId);

  return (
    <QueryScreen title="Scorecard" query={query}>
      {(round) => <Scorecard round={round} updateData={query.updateData} />}
    </QueryScreen>
  );
};

export default ScorecardScreen;
