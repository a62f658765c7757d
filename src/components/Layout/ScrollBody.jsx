import { ScrollView } from 'react-native';
import PropTypes from 'prop-types';
import { styles } from '../../styles/layout.styles';

const ScrollBody = ({ children }) => (
  <ScrollView contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
    {children}
  </ScrollView>
);

ScrollBody.propTypes = { children: PropTypes.node };

export default ScrollBody;
