import { useCallback } from 'react';
import { View } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import ActionButton from '../../components/ActionButton';
import ChoiceButton from '../../components/ChoiceButton';
import FlowLayout from '../../components/Layout/FlowLayout';
import LoggingBody from '../../components/Layout/LoggingBody';
import QueryScreen from '../../components/Layout/QueryScreen';
import LinkButton from '../../components/LinkButton';
import BlankHolesDialog from '../../components/Rounds/BlankHolesDialog';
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
import { styles as choiceStyles } from '../../styles/choice.styles';
import { styles } from '../../styles/rounds.styles';

const Scorecard = ({ round, updateData }) => {
  const navigation = useNavigation();
  const { hole, rejection, queue, actions } = useScorecard(round, updateData);
  const { requestFinish, finishRound, blankHolesDialog } = useRoundFinish(round.id);
  const roundId = round.id;
  const holeId = hole.id;

  const handleTap = useCallback(
    (label, field, value) => actions.recordTap({ label, holeId, field, value }),
    [actions, holeId],
  );
  const handleShowCard = useCallback(
    () => navigation.navigate(ROUTES.ROUND_SUMMARY, { roundId }, { pop: true }),
    [navigation, roundId],
  );

  const getErrorMessage = (field) => (rejection?.field === field ? rejection.message : undefined);

  const getMainAction = () => {
    if (hole !== round.holes.at(-1))
      return { label: 'Next hole', onPress: () => actions.goToHole(hole.number + 1) };
    if (isRoundComplete(round)) return { label: 'Done', onPress: handleShowCard };
    return {
      label: 'Finish',
      onPress: () => queue.enqueue({ label: 'Finish', key: 'finish', run: requestFinish }),
    };
  };

  return (
    <FlowLayout
      title={getCourseName(round)}
      subtitle={describeTees(round)}
      action={<LinkButton label="Card" onPress={handleShowCard} />}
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
        <View style={choiceStyles.row}>
          <ChoiceButton
            role="button"
            label="Undo"
            icon="undo"
            isDimmed={!round.canUndo}
            onPress={actions.undo}
          />
          <ChoiceButton
            role="checkbox"
            label="Picked up"
            isSelected={hole.pickedUp}
            onPress={() => handleTap('Picked up', 'pickedUp')}
          />
          <ActionButton variant="primary" style={styles.nextButton} {...getMainAction()} />
        </View>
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
