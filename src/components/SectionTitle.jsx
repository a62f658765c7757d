import { View } from 'react-native';
import PropTypes from 'prop-types';
import { commonStyles } from '../styles/common.styles';
import AppText from './AppText';

/** A section heading with an optional action (`children`) opposite it. */
const SectionTitle = ({ title, children }) => (
  <View style={commonStyles.splitRow}>
    <AppText variant="heading" role="heading" aria-level={2}>
      {title}
    </AppText>
    {children}
  </View>
);

SectionTitle.propTypes = { title: PropTypes.string.isRequired, children: PropTypes.node };

export default SectionTitle;
