import { View } from 'react-native';
import PropTypes from 'prop-types';
import useHasLargeText from '../hooks/useHasLargeText';
import { styles } from '../styles/surface.styles';
import AppText from './AppText';

/** Tiles of `{ label, value, basis? }`: three across, or two with enlarged text. */
const StatGrid = ({ stats }) => {
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.statGrid}>
      {stats.map(({ label, value, basis }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[label, value, basis].filter(Boolean).join(', ')}
          style={[styles.statTile, hasLargeText && styles.wideStatTile]}
        >
          <AppText variant="small" tone="quiet">
            {label}
          </AppText>
          <AppText variant="figure" isControl>
            {value}
          </AppText>
          {basis && (
            <AppText variant="tiny" tone="quiet">
              {basis}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
};

StatGrid.propTypes = { stats: PropTypes.array.isRequired };

export default StatGrid;
