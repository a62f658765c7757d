import { memo } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { STRIKE_OUTCOMES, SWING_LABELS } from '../../constants/practice.constants';
import { abbreviateClubName, createClubOptions } from '../../helpers/club.helper';
import { createOptions } from '../../helpers/collection.helper';
import { styles } from '../../styles/practice.styles';
import ChoiceGroup from '../ChoiceGroup';
import SheetButton from '../SheetButton';
import OutcomeButtons from './OutcomeButtons';
import TargetButton from './TargetButton';
import UndoRow from './UndoRow';

const createStripOption = (club) => ({
  value: club.id,
  label: abbreviateClubName(club),
  accessibleName: club.name,
});

/** The controls for the next shot: club, swing length, target, Undo and the strike buttons. */
const ShotControls = ({ setup, unit, canUndo, onLog, onUndo }) => (
  <>
    <View style={styles.controlDivider} />
    {setup.bagClubs.length > 0 && (
      <ChoiceGroup
        label="Club"
        options={setup.stripClubs.map(createStripOption)}
        value={setup.values.clubId}
        onChange={setup.selectClub}
      >
        <SheetButton
          label="•••"
          aria-label="All clubs"
          title="Your bag"
          options={createClubOptions(setup.bagClubs)}
          value={setup.values.clubId}
          onChange={setup.selectClub}
        />
      </ChoiceGroup>
    )}
    {setup.hasSwingChoice && (
      <ChoiceGroup
        label="Swing length"
        options={createOptions(SWING_LABELS)}
        value={setup.values.swing}
        onChange={setup.selectSwing}
      />
    )}
    <UndoRow canUndo={canUndo} onUndo={onUndo}>
      <TargetButton target={setup.values} unit={unit} onChange={setup.selectTarget} />
    </UndoRow>
    <OutcomeButtons outcomes={STRIKE_OUTCOMES} setupValues={setup.values} onLog={onLog} />
  </>
);

ShotControls.propTypes = {
  setup: PropTypes.object.isRequired,
  unit: PropTypes.string.isRequired,
  canUndo: PropTypes.bool.isRequired,
  onLog: PropTypes.func.isRequired,
  onUndo: PropTypes.func.isRequired,
};

export default memo(ShotControls);
