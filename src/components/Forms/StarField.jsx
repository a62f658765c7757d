import { View } from 'react-native';
import PropTypes from 'prop-types';
import { useController } from 'react-hook-form';
import { MAX_STAR_COUNT } from '../../constants/limits.constants';
import { createRange } from '../../helpers/collection.helper';
import { commonStyles } from '../../styles/common.styles';
import { styles } from '../../styles/form.styles';
import AppText from '../AppText';
import IconAction from '../IconAction';

/** A 1–5 star rating. Tapping the current rating clears it. */
const StarField = ({ name, label }) => {
  const { field } = useController({ name });

  return (
    <View style={commonStyles.row}>
      <AppText variant="labelStrong" isControl style={commonStyles.fill}>
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.stars}>
        {createRange(1, MAX_STAR_COUNT).map((starCount) => (
          <IconAction
            key={starCount}
            role="radio"
            aria-checked={starCount === field.value}
            label={`${label} ${starCount} of ${MAX_STAR_COUNT}`}
            icon={starCount <= field.value ? 'star' : 'star-outline'}
            tone={starCount <= field.value ? 'gold' : 'quiet'}
            onPress={() => field.onChange(starCount === field.value ? null : starCount)}
          />
        ))}
      </View>
    </View>
  );
};

StarField.propTypes = { name: PropTypes.string.isRequired, label: PropTypes.string.isRequired };

export default StarField;
