import { View } from 'react-native';
import PropTypes from 'prop-types';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from '../../styles/layout.styles';
import FlowHeader from './FlowHeader';

/** The frame of a screen above the tabs. */
const FlowLayout = ({ children, ...headerProps }) => {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.window, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <FlowHeader {...headerProps} />
      {children}
    </View>
  );
};

FlowLayout.propTypes = { children: PropTypes.node };

export default FlowLayout;
