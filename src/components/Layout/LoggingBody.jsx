import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { styles } from '../../styles/layout.styles';

const DOUBLE_TAP_TIMEOUT_MS = 300;

// The controls open where the previous screen's Start button was. This overlay absorbs the second
// half of a double tap on Start, which would otherwise log a ball.
const DoubleTapOverlay = () => {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
};

/** Shows `figures` at the top and pins the controls (`children`) under the thumb. */
const LoggingBody = ({ figures, children }) => (
  <>
    <ScrollView contentContainerStyle={styles.loggingFigures}>{figures}</ScrollView>
    <View style={styles.loggingControls}>
      {children}
      <DoubleTapOverlay />
    </View>
  </>
);

LoggingBody.propTypes = { figures: PropTypes.node.isRequired, children: PropTypes.node.isRequired };

export default LoggingBody;
