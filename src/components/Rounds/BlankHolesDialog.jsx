import PropTypes from 'prop-types';
import {
  findKeepableNine,
  getScoredHolesOutside,
  getUnscoredHoles,
} from '../../helpers/round.helper';
import { formatHoleNumbers } from '../../helpers/roundText.helper';
import useSaveAction from '../../hooks/useSaveAction';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import ActionDialog from '../Dialogs/ActionDialog';
import Note from '../Note';
import RetryBanner from '../RetryBanner';

const BlankHolesDialog = ({ round, onGoToHole, onFinish, onClose }) => {
  const finish = useSaveAction(onFinish);
  const blankHoles = getUnscoredHoles(round.holes);
  const keepableNine = findKeepableNine(round);
  const droppedHoles = keepableNine ? getScoredHolesOutside(round.holes, keepableNine) : [];

  const handleGoToHole = () => {
    onClose();
    onGoToHole(blankHoles[0].number);
  };

  if (blankHoles.length === 0) return null;
  return (
    <ActionDialog
      title={`No score on ${formatHoleNumbers(blankHoles)}`}
      action={{
        label: `Go to hole ${blankHoles[0].number}`,
        variant: 'primary',
        onPress: handleGoToHole,
      }}
      onClose={onClose}
    >
      <AppText tone="quiet">
        A round with blank holes is kept, but doesn’t count towards your handicap estimate.
      </AppText>
      <ActionButton label="Finish anyway" size="compact" onPress={finish.run} />
      {droppedHoles.length > 0 && (
        <Note
          tone="warning"
          text={`Keeping the nine deletes your scores on ${formatHoleNumbers(droppedHoles)}.`}
        />
      )}
      {keepableNine && (
        <ActionButton
          label={`Keep as ${keepableNine.label.toLowerCase()}`}
          variant={droppedHoles.length > 0 ? 'warning' : 'secondary'}
          size="compact"
          onPress={() => finish.run(keepableNine)}
        />
      )}
      {finish.hasFailed && <RetryBanner onRetry={finish.retry} />}
    </ActionDialog>
  );
};

BlankHolesDialog.propTypes = {
  round: PropTypes.object.isRequired,
  onGoToHole: PropTypes.func.isRequired,
  onFinish: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default BlankHolesDialog;
