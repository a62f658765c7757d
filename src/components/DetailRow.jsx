import { memo } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { commonStyles } from '../styles/common.styles';
import { styles } from '../styles/surface.styles';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

/** A labelled row with a `value` or trailing `children`. With `onPress` it is a button. */
const DetailRow = ({ label, description, value, icon, onPress, children }) => {
  const content = (
    <>
      {icon && <AppIcon name={icon} tone="gold" />}
      <View style={commonStyles.fill}>
        <AppText variant="strong">{label}</AppText>
        {Boolean(description) && (
          <AppText variant="small" tone="quiet">
            {description}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText style={[styles.detailValue, commonStyles.rightText]}>{value}</AppText>
      )}
      {children}
    </>
  );

  if (!onPress) return <View style={styles.detailRow}>{content}</View>;
  return (
    <Touchable
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      style={styles.detailRow}
      onPress={onPress}
    >
      {content}
      <AppIcon name="chevron-right" tone="quiet" />
    </Touchable>
  );
};

DetailRow.propTypes = {
  label: PropTypes.string.isRequired,
  description: PropTypes.string,
  value: PropTypes.string,
  icon: PropTypes.string,
  onPress: PropTypes.func,
  children: PropTypes.node,
};

export default memo(DetailRow);
