import { View } from 'react-native';
import PropTypes from 'prop-types';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStyles } from '../../styles/common.styles';
import { styles } from '../../styles/layout.styles';
import AppText from '../AppText';

/** The frame of a tab's root screen. */
const TabLayout = ({ title, subtitle, action, children }) => {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.window, { paddingTop: insets.top }]}>
      <View style={styles.tabHeader}>
        <View style={commonStyles.fill}>
          <AppText variant="screenTitle" role="heading" isControl>
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="small" tone="quiet">
              {subtitle}
            </AppText>
          )}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
};

TabLayout.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  action: PropTypes.node,
  children: PropTypes.node,
};

export default TabLayout;
