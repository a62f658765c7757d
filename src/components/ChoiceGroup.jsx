import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import PropTypes from 'prop-types';
import { styles } from '../styles/choice.styles';
import ChoiceButton from './ChoiceButton';

const LAYOUTS = {
  row: { style: styles.row, shape: 'cell' },
  tallRow: { style: styles.row, shape: 'tallCell' },
  wrap: { style: styles.wrappingRow, shape: 'chip' },
  grid: { style: styles.wrappingRow, shape: 'gridCell' },
  scroll: { style: [styles.row, styles.scrollingRow], shape: 'chip' },
};

const MAX_EQUAL_CELL_COUNT = 3;
const MIN_CELL_CHARACTER_COUNT = 6;

// In a crowded row, a long label gets a wider cell so that it still fits with enlarged text.
const getWeightedCellStyle = (label) => ({
  flex: Math.max(label.length / MIN_CELL_CHARACTER_COUNT, 1),
});

// Memoized, so that a change of selection renders two cells and not the whole group.
const OptionButton = memo(function OptionButton({
  value,
  label,
  accessibleName = label,
  isCrowded,
  onChange,
  ...buttonProps
}) {
  return (
    <ChoiceButton
      label={label}
      aria-label={accessibleName}
      style={isCrowded && getWeightedCellStyle(label)}
      onPress={() => onChange(value)}
      {...buttonProps}
    />
  );
});

OptionButton.propTypes = {
  value: PropTypes.any,
  label: PropTypes.string.isRequired,
  accessibleName: PropTypes.string,
  isCrowded: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};

/** A radio group. `children` are extra buttons placed after the options. */
const ChoiceGroup = ({ label, options, value, onChange, layout = 'row', isDimmed, children }) => {
  const { style, shape } = LAYOUTS[layout];
  const isCrowded = layout === 'row' && options.length > MAX_EQUAL_CELL_COUNT;
  const group = (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <OptionButton
          key={option.value}
          {...option}
          shape={shape}
          isCrowded={isCrowded}
          isSelected={option.value === value}
          isDimmed={isDimmed}
          onChange={onChange}
        />
      ))}
      {children}
    </View>
  );

  if (layout !== 'scroll') return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {group}
    </ScrollView>
  );
};

ChoiceGroup.propTypes = {
  label: PropTypes.string.isRequired,
  options: PropTypes.array.isRequired,
  value: PropTypes.any,
  onChange: PropTypes.func.isRequired,
  layout: PropTypes.oneOf(Object.keys(LAYOUTS)),
  isDimmed: PropTypes.bool,
  children: PropTypes.node,
};

export default ChoiceGroup;
