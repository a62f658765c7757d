import { memo } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { commonStyles } from '../../styles/common.styles';
import ActionButton from '../ActionButton';

const MAX_LARGE_BUTTON_COUNT = 3;

/** The main logging buttons. A tap logs a ball with `setupValues` plus the outcome's values. */
const OutcomeButtons = ({ outcomes, setupValues, onLog }) => (
  <View style={commonStyles.equalRow}>
    {outcomes.map(({ label, variant, values }) => (
      <ActionButton
        key={label}
        label={label}
        variant={variant}
        size={outcomes.length > MAX_LARGE_BUTTON_COUNT ? 'narrow' : 'large'}
        style={commonStyles.fill}
        onPress={() => onLog(label, { ...setupValues, ...values })}
      />
    ))}
  </View>
);

OutcomeButtons.propTypes = {
  outcomes: PropTypes.array.isRequired,
  setupValues: PropTypes.object,
  onLog: PropTypes.func.isRequired,
};

export default memo(OutcomeButtons);
