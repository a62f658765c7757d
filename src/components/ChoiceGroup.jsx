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
const getWeightedCellStyle = ({ label }) => ({
  flex: Math.max(label.length / MIN_CELL_CHARACTER_COUNT, 1),
});

/** A radio group. `children` are extra buttons placed after the options. */
const ChoiceGroup = ({ label, options, value, onChange, layout = 'row', isDimmed, children }) => {
  const { style, shape } = LAYOUTS[layout];
  const isCrowded = layout === 'row' && options.length > MAX_EQUAL_CELL_COUNT;
  const group = (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <ChoiceButton
          key={option.value}
          label={option.label}
          aria-label={option.accessibleName ?? option.label}
          shape={shape}
          isSelected={option.value === value}
          isDimmed={isDimmed}
          style={isCrowded && getWeightedCellStyle(option)}
          onPress={() => onChange(option.value)}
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
  options: PropTypes.arrayOf(
    PropTypes.shape({
      value: PropTypes.any,
      label: PropTypes.string.isRequired,
      accessibleName: PropTypes.string,
    }),
  ).isRequired,
  value: PropTypes.any,
  onChange: PropTypes.func.isRequired,
  layout: PropTypes.oneOf(Object.keys(LAYOUTS)),
  isDimmed: PropTypes.bool,
  children: PropTypes.node,
};

export default ChoiceGroup;
