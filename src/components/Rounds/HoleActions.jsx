import { memo } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { styles as choiceStyles } from '../../styles/choice.styles';
import { styles } from '../../styles/rounds.styles';
import ActionButton from '../ActionButton';
import ChoiceButton from '../ChoiceButton';

/** The scorecard's bottom row: Undo, Picked up and the button that moves on. */
const HoleActions = ({ canUndo, isPickedUp, nextLabel, onUndo, onTap, onNext }) => (
  <View style={choiceStyles.row}>
    <ChoiceButton role="button" label="Undo" icon="undo" isDimmed={!canUndo} onPress={onUndo} />
    <ChoiceButton
      role="checkbox"
      label="Picked up"
      isSelected={isPickedUp}
      onPress={() => onTap('Picked up', 'pickedUp')}
    />
    <ActionButton label={nextLabel} variant="primary" style={styles.nextButton} onPress={onNext} />
  </View>
);

HoleActions.propTypes = {
  canUndo: PropTypes.bool.isRequired,
  isPickedUp: PropTypes.bool.isRequired,
  nextLabel: PropTypes.string.isRequired,
  onUndo: PropTypes.func.isRequired,
  onTap: PropTypes.func.isRequired,
  onNext: PropTypes.func.isRequired,
};

export default memo(HoleActions);
