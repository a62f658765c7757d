import { View } from 'react-native';
import PropTypes from 'prop-types';
import { formatDay } from '../helpers/day.helper';
import useCalendar from '../hooks/useCalendar';
import { commonStyles } from '../styles/common.styles';
import { styles } from '../styles/surface.styles';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

/** A session or round in a list. The date column includes the year for earlier years. */
const EntryCard = ({ day, title, subtitle, onPress }) => {
  const { today } = useCalendar();
  const date = formatDay(day);
  const [dayOfMonth, month, year] = date.split(' ');

  return (
    <Touchable
      aria-label={`${title}, ${date}, ${subtitle}`}
      style={styles.entryCard}
      onPress={onPress}
    >
      <View style={styles.entryDate}>
        <AppText variant="heading" isControl>
          {dayOfMonth}
        </AppText>
        <AppText variant="caption" tone="quiet" isControl>
          {today.startsWith(year) ? month : `${month} ’${year.slice(2)}`}
        </AppText>
      </View>
      <View style={commonStyles.fill}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small" tone="quiet" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      <AppIcon name="chevron-right" tone="quiet" />
    </Touchable>
  );
};

EntryCard.propTypes = {
  day: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default EntryCard;
