import { memo } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { styles } from '../../styles/choice.styles';
import ChoiceButton from '../ChoiceButton';

/** The Undo button, sharing its row with `children`. */
const UndoRow = ({ canUndo, onUndo, children }) => (
  <View style={styles.row}>
    {children}
    <ChoiceButton role="button" label="Undo" icon="undo" isDimmed={!canUndo} onPress={onUndo} />
  </View>
);

UndoRow.propTypes = {
  canUndo: PropTypes.bool.isRequired,
  onUndo: PropTypes.func.isRequired,
  children: PropTypes.node,
};

export default memo(UndoRow);
