import { memo } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { PUTT_DISTANCE_SCALES } from '../../constants/practice.constants';
import { convertToFeet, formatPuttDistance } from '../../helpers/units.helper';
import useChangeAnnouncement from '../../hooks/useChangeAnnouncement';
import { styles } from '../../styles/choice.styles';
import { commonStyles } from '../../styles/common.styles';
import ChoiceGroup from '../ChoiceGroup';
import HeroFigure from '../HeroFigure';
import IconAction from '../IconAction';

/** `onStep` receives -1 or 1; `onSelect` receives a preset in feet. */
const PuttDistanceStepper = ({ distanceFt, unit, onStep, onSelect }) => {
  const presetOptions = PUTT_DISTANCE_SCALES[unit].presets.map((distance) => ({
    value: convertToFeet(distance, unit),
    label: String(distance),
    accessibleName: `${distance} ${unit}`,
  }));
  const distanceText = formatPuttDistance(distanceFt, unit);
  useChangeAnnouncement(distanceText);

  return (
    <>
      <View style={commonStyles.splitRow}>
        <IconAction
          icon="minus"
          label="Decrease distance"
          style={styles.stepperButton}
          onPress={() => onStep(-1)}
        />
        <HeroFigure value={distanceText} />
        <IconAction
          icon="plus"
          label="Increase distance"
          style={styles.stepperButton}
          onPress={() => onStep(1)}
        />
      </View>
      <ChoiceGroup
        label="Distance"
        options={presetOptions}
        value={distanceFt}
        onChange={onSelect}
      />
    </>
  );
};

PuttDistanceStepper.propTypes = {
  distanceFt: PropTypes.number.isRequired,
  unit: PropTypes.string.isRequired,
  onStep: PropTypes.func.isRequired,
  onSelect: PropTypes.func.isRequired,
};

export default memo(PuttDistanceStepper);
