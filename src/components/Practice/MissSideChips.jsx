import { memo } from 'react';
import PropTypes from 'prop-types';
import { MISS_SIDE_LABELS } from '../../constants/practice.constants';
import { createOptions } from '../../helpers/collection.helper';
import { toggleMissSide } from '../../helpers/putt.helper';
import ChoiceGroup from '../ChoiceGroup';

const MissSideChips = ({ missSide, isDimmed, onChange }) => (
  <ChoiceGroup
    label="Miss side"
    options={createOptions(MISS_SIDE_LABELS)}
    value={missSide}
    isDimmed={isDimmed}
    onChange={(side) => onChange(MISS_SIDE_LABELS[side], (putt) => toggleMissSide(putt, side))}
  />
);

MissSideChips.propTypes = {
  missSide: PropTypes.string,
  isDimmed: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
};

export default memo(MissSideChips);
