import { memo, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { HOLE_SCORE_RANGE } from '../../constants/limits.constants';
import { createNumberOptions } from '../../helpers/collection.helper';
import { commonStyles } from '../../styles/common.styles';
import AlertText from '../AlertText';
import AppText from '../AppText';
import ChoiceGroup from '../ChoiceGroup';
import SheetButton from '../SheetButton';

const FIELDS = {
  score: {
    label: 'Score',
    range: HOLE_SCORE_RANGE,
    getQuickRange: (par) => ({ min: par - 1, max: par + 4 }),
  },
  putts: {
    label: 'Putts',
    range: { min: 0, max: HOLE_SCORE_RANGE.max - 1 },
    getQuickRange: () => ({ min: 0, max: 4 }),
  },
};

/** One-tap buttons for the usual values of the score or putts, and a sheet for the rest. */
const StrokePicker = ({ field, par, value, errorMessage, onTap }) => {
  const { label, range, getQuickRange } = FIELDS[field];
  const quickOptions = createNumberOptions(getQuickRange(par), label);
  const sheetOptions = useMemo(
    () => [...createNumberOptions(range, label), { value: null, label: 'Not recorded' }],
    [range, label],
  );
  const isUnusualValue = value !== null && !quickOptions.some((option) => option.value === value);
  const handleChange = useCallback(
    (count) => onTap(`${label} ${count ?? 'cleared'}`, field, count),
    [onTap, label, field],
  );

  return (
    <View style={commonStyles.tightStack}>
      <View style={commonStyles.splitRow}>
        <AppText variant="caption" tone="quiet" isControl>
          {label}
        </AppText>
        {errorMessage && <AlertText text={errorMessage} variant="tiny" isControl />}
      </View>
      <ChoiceGroup
        label={label}
        layout="tallRow"
        options={quickOptions}
        value={value}
        onChange={handleChange}
      >
        <SheetButton
          shape="tallCell"
          label={isUnusualValue ? String(value) : '…'}
          aria-label={isUnusualValue ? `${label} ${value}` : `Other ${field}`}
          isSelected={isUnusualValue}
          title={label}
          options={sheetOptions}
          value={value}
          onChange={handleChange}
        />
      </ChoiceGroup>
    </View>
  );
};

StrokePicker.propTypes = {
  field: PropTypes.oneOf(Object.keys(FIELDS)).isRequired,
  par: PropTypes.number.isRequired,
  value: PropTypes.number,
  errorMessage: PropTypes.string,
  onTap: PropTypes.func.isRequired,
};

export default memo(StrokePicker);
