import { View } from 'react-native';
import PropTypes from 'prop-types';
import { clampNumber } from '../helpers/number.helper';
import { styles } from '../styles/surface.styles';
import TransitionView from './TransitionView';

/** A bar filled to `ratio` (0–1), with an optional tick at `markerRatio`. */
const ProgressMeter = ({ label, ratio, markerRatio }) => {
  const percent = Math.round(clampNumber(ratio, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.barTrack}
    >
      <TransitionView property="width" style={[styles.barFill, { width: `${percent}%` }]} />
      {markerRatio !== undefined && (
        <View style={[styles.barMarker, { left: `${markerRatio * 100}%` }]} />
      )}
    </View>
  );
};

ProgressMeter.propTypes = {
  label: PropTypes.string.isRequired,
  ratio: PropTypes.number.isRequired,
  markerRatio: PropTypes.number,
};

export default ProgressMeter;
