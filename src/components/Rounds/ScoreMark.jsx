import { View } from 'react-native';
import PropTypes from 'prop-types';
import { clampNumber } from '../../helpers/number.helper';
import { commonStyles } from '../../styles/common.styles';
import { styles } from '../../styles/rounds.styles';
import AppText from '../AppText';

const MARKS = [
  { toPar: -2, label: 'Eagle or better', style: styles.eagle, tone: 'onGold' },
  { toPar: -1, label: 'Birdie', style: styles.birdie, tone: 'gold' },
  { toPar: 1, label: 'Bogey', style: styles.bogey },
  { toPar: 2, label: 'Double or worse', style: styles.doubleBogey },
];

export const ScoreMarkKey = () => (
  <View style={styles.holeBadges}>
    {MARKS.map(({ label, style }) => (
      <View key={label} style={[commonStyles.row, styles.cardHeaderRow]}>
        <View style={[styles.mark, styles.keyMark, style]} />
        <AppText variant="tiny" tone="quiet">
          {label}
        </AppText>
      </View>
    ))}
  </View>
);

/** A score in the circle or square that a paper card would give it. */
const ScoreMark = ({ score, par }) => {
  const mark =
    score === null
      ? undefined
      : MARKS.find(({ toPar }) => toPar === clampNumber(score - par, -2, 2));

  return (
    <View style={[styles.mark, mark?.style]}>
      <AppText variant="number" tone={mark?.tone} isControl>
        {score ?? '·'}
      </AppText>
    </View>
  );
};

ScoreMark.propTypes = { score: PropTypes.number, par: PropTypes.number.isRequired };

export default ScoreMark;
