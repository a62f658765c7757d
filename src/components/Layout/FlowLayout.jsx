import { memo } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStyles } from '../../styles/common.styles';
import { styles } from '../../styles/layout.styles';
import AppText from '../AppText';
import IconAction from '../IconAction';

const BackButton = memo(function BackButton() {
  const navigation = useNavigation();
  return <IconAction icon="chevron-left" label="Back" onPress={navigation.goBack} />;
});

/** The frame of a screen above the tabs: Back, a centred title and an optional `action`. */
const FlowLayout = ({ title, subtitle, action, children }) => {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.window, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.flowHeader}>
        <View style={styles.flowHeaderStart}>
          <BackButton />
        </View>
        <View style={commonStyles.fill}>
          <AppText variant="strong" role="heading" isControl style={commonStyles.centerText}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="small" tone="quiet" isControl style={commonStyles.centerText}>
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.flowHeaderEnd}>{action}</View>
      </View>
      {children}
    </View>
  );
};

FlowLayout.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  action: PropTypes.node,
  children: PropTypes.node,
};

export default FlowLayout;
