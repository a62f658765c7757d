import { ScrollView, View } from 'react-native';
import PropTypes from 'prop-types';
import { styles } from '../../styles/layout.styles';

/** Shows `figures` at the top and pins the controls (`children`) under the thumb. */
const LoggingBody = ({ figures, children }) => (
  <>
    <ScrollView contentContainerStyle={styles.loggingFigures}>{figures}</ScrollView>
    <View style={styles.loggingControls}>{children}</View>
  </>
);

LoggingBody.propTypes = { figures: PropTypes.node.isRequired, children: PropTypes.node.isRequired };

export default LoggingBody;
