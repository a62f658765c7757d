import PropTypes from 'prop-types';
import { styles } from '../styles/choice.styles';
import { commonStyles } from '../styles/common.styles';
import { sizes } from '../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

const getTextVariant = (shape, isSelected) => {
  if (shape === 'tallCell') return 'heading';
  return isSelected ? 'labelStrong' : 'label';
};

/**
 * A selectable cell or chip. `isDimmed` changes only the look: a tap that arrives before the
 * previous write commits must still be queued.
 */
const ChoiceButton = ({
  label,
  icon,
  role = 'radio',
  shape = 'cell',
  isSelected = false,
  isDimmed = false,
  style,
  ...touchableProps
}) => {
  const restingTone = isDimmed ? 'quiet' : 'text';
  const tone = isSelected ? 'gold' : restingTone;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.choice, styles[shape], isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <AppIcon name={icon} tone={tone} size={sizes.smallIcon} />}
      <AppText
        variant={getTextVariant(shape, isSelected)}
        tone={tone}
        style={commonStyles.shrink}
        isControl
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

ChoiceButton.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  role: PropTypes.oneOf(['radio', 'checkbox', 'button']),
  shape: PropTypes.oneOf(['cell', 'tallCell', 'gridCell', 'chip']),
  isSelected: PropTypes.bool,
  isDimmed: PropTypes.bool,
  style: PropTypes.any,
};

export default ChoiceButton;
