import { View } from 'react-native';
import PropTypes from 'prop-types';
import { NINES } from '../../constants/rounds.constants';
import { sumBy } from '../../helpers/collection.helper';
import { NO_VALUE } from '../../helpers/format.helper';
import { getNineHoles } from '../../helpers/round.helper';
import useHasLargeText from '../../hooks/useHasLargeText';
import { commonStyles } from '../../styles/common.styles';
import { styles } from '../../styles/rounds.styles';
import AppText from '../AppText';
import Panel from '../Panel';
import Touchable from '../Touchable';
import ScoreMark, { ScoreMarkKey } from './ScoreMark';

const COLUMN_STYLES = {
  Hole: styles.cardCell,
  Par: styles.cardCell,
  Score: styles.scoreCell,
  Putts: styles.cardCell,
};

const sumColumn = (holes, column) =>
  holes.some((hole) => hole[column] !== null) ? sumBy(holes, (hole) => hole[column]) : null;

const describeRow = (label, { par, score, putts }) =>
  `${label}, par ${par}, score ${score ?? 'blank'}, putts ${putts ?? 'blank'}`;

const CardCell = (textProps) => (
  <AppText variant="smallNumber" tone="quiet" isControl style={styles.cardCell} {...textProps} />
);

const HoleRow = ({ hole, onPress }) => (
  <Touchable
    aria-label={describeRow(`Hole ${hole.number}`, hole)}
    style={[styles.cardRow, commonStyles.divided]}
    onPress={onPress}
  >
    <CardCell tone="text">{hole.number}</CardCell>
    <CardCell>{hole.par}</CardCell>
    <View style={styles.scoreCell}>
      <ScoreMark score={hole.score} par={hole.par} />
    </View>
    <CardCell>{hole.pickedUp ? 'PU' : (hole.putts ?? '·')}</CardCell>
  </Touchable>
);

HoleRow.propTypes = { hole: PropTypes.object.isRequired, onPress: PropTypes.func.isRequired };

const TotalRow = ({ label, holes }) => {
  const [par, score, putts] = ['par', 'score', 'putts'].map((column) => sumColumn(holes, column));

  return (
    <View
      accessible
      role="group"
      aria-label={describeRow(label, { par, score, putts })}
      style={[styles.cardRow, commonStyles.divided]}
    >
      <CardCell variant="small" tone="gold">
        {label}
      </CardCell>
      <CardCell>{par}</CardCell>
      <CardCell variant="number" tone="gold" style={styles.scoreCell}>
        {score ?? NO_VALUE}
      </CardCell>
      <CardCell>{putts ?? NO_VALUE}</CardCell>
    </View>
  );
};

TotalRow.propTypes = { label: PropTypes.string.isRequired, holes: PropTypes.array.isRequired };

/** The card, one column for each nine, so that every hole is a full-size target. */
const RoundCard = ({ holes, onSelectHole }) => {
  const hasLargeText = useHasLargeText();
  const playedNines = NINES.filter((nine) => getNineHoles(holes, nine).length > 0);

  return (
    <Panel
      caption="Card"
      accessory={
        <AppText variant="tiny" tone="quiet">
          Tap a hole to correct it
        </AppText>
      }
    >
      <View style={styles.nineColumns}>
        {playedNines.map((nine) => (
          <View key={nine.label} style={[styles.nineColumn, hasLargeText && styles.wideNineColumn]}>
            <View style={[styles.cardRow, styles.cardHeaderRow]}>
              {Object.entries(COLUMN_STYLES).map(([label, style]) => (
                <CardCell key={label} variant="tiny" style={style}>
                  {label}
                </CardCell>
              ))}
            </View>
            {getNineHoles(holes, nine).map((hole) => (
              <HoleRow key={hole.number} hole={hole} onPress={() => onSelectHole(hole.number)} />
            ))}
            <TotalRow label={nine.totalLabel} holes={getNineHoles(holes, nine)} />
            {nine === playedNines[1] && <TotalRow label="Total" holes={holes} />}
          </View>
        ))}
      </View>
      <ScoreMarkKey />
      {holes.some((hole) => hole.pickedUp) && (
        <AppText variant="tiny" tone="quiet">
          PU: picked up
        </AppText>
      )}
    </Panel>
  );
};

RoundCard.propTypes = {
  holes: PropTypes.array.isRequired,
  onSelectHole: PropTypes.func.isRequired,
};

export default RoundCard;
