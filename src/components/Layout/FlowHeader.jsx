import { memo } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { commonStyles } from '../../styles/common.styles';
import { styles } from '../../styles/layout.styles';
import AppText from '../AppText';
import IconAction from '../IconAction';
import LinkButton from '../LinkButton';

const MAX_SHORT_TITLE_LENGTH = 26;

/** Back, a centred title and an optional action. */
const FlowHeader = ({ title, subtitle, actionLabel, onAction }) => {
  const navigation = useNavigation();

  return (
    <View style={styles.flowHeader}>
      <View style={styles.flowHeaderStart}>
        <IconAction icon="chevron-left" label="Back" onPress={navigation.goBack} />
      </View>
      <View style={commonStyles.fill}>
        <AppText
          variant={title.length > MAX_SHORT_TITLE_LENGTH ? 'small' : 'strong'}
          role="heading"
          isControl
          style={commonStyles.centerText}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" tone="quiet" isControl style={commonStyles.centerText}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.flowHeaderEnd}>
        {onAction && <LinkButton label={actionLabel} onPress={onAction} />}
      </View>
    </View>
  );
};

FlowHeader.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  actionLabel: PropTypes.string,
  onAction: PropTypes.func,
};

export default memo(FlowHeader);
