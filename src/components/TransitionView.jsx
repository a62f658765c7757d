import PropTypes from 'prop-types';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const TRANSITION_DURATION_MS = 200;

/** Animates changes to the style `property`, unless the system asks for reduced motion. */
const TransitionView = ({ property, style }) => {
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  return <Animated.View style={[style, { transitionProperty: property, transitionDuration }]} />;
};

TransitionView.propTypes = { property: PropTypes.string.isRequired, style: PropTypes.any };

export default TransitionView;
