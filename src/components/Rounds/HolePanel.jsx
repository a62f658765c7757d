import { memo } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { PAR_RANGE } from '../../constants/limits.constants';
import { createNumberOptions } from '../../helpers/collection.helper';
import { NO_VALUE } from '../../helpers/format.helper';
import {
  isGreenInRegulation,
  isSandSave,
  isScramble,
  isThreePutt,
} from '../../helpers/holeStats.helper';
import { getRunningTotals } from '../../helpers/round.helper';
import { formatToPar } from '../../helpers/roundText.helper';
import { commonStyles } from '../../styles/common.styles';
import { styles } from '../../styles/rounds.styles';
import AppText from '../AppText';
import Panel from '../Panel';
import SheetButton from '../SheetButton';

const PAR_OPTIONS = createNumberOptions(PAR_RANGE, 'Par');

const HOLE_RESULTS = [
  { label: 'GIR', getResult: isGreenInRegulation, yesTone: 'gold' },
  { label: 'Three-putt', getResult: isThreePutt, yesTone: 'warning' },
  { label: 'Scramble', getResult: isScramble, yesTone: 'gold' },
  { label: 'Sand save', getResult: isSandSave, yesTone: 'gold' },
];

const ParButton = memo(function ParButton({ par, onTap }) {
  return (
    <SheetButton
      shape="chip"
      label={`Par ${par}`}
      title="Par"
      options={PAR_OPTIONS}
      value={par}
      onChange={(chosenPar) => onTap(`Par ${chosenPar}`, 'par', chosenPar)}
    />
  );
});

ParButton.propTypes = { par: PropTypes.number.isRequired, onTap: PropTypes.func.isRequired };

/** The current hole's par and derived results, beside the round's running totals. */
const HolePanel = ({ hole, holes, onTap }) => {
  const { scoredCount, strokes, toPar } = getRunningTotals(holes);
  const knownResults = HOLE_RESULTS.filter(({ getResult }) => getResult(hole) !== null);

  return (
    <Panel isLead>
      <View style={commonStyles.row}>
        <AppText variant="cardTitle" role="heading" aria-level={2} isControl>
          Hole {hole.number}
        </AppText>
        <ParButton par={hole.par} onTap={onTap} />
        <View style={commonStyles.fill}>
          <AppText variant="figure" isControl style={commonStyles.rightText}>
            {scoredCount === 0 ? NO_VALUE : formatToPar(toPar)}
          </AppText>
          <AppText variant="tiny" tone="quiet" isControl style={commonStyles.rightText}>
            {scoredCount === 0 ? 'No scores yet' : `${strokes} through ${scoredCount}`}
          </AppText>
        </View>
      </View>
      {knownResults.length > 0 && (
        <View style={styles.holeBadges}>
          {knownResults.map(({ label, getResult, yesTone }) => (
            <AppText
              key={label}
              variant="small"
              tone={getResult(hole) ? yesTone : 'quiet'}
              isControl
            >
              {label}: {getResult(hole) ? 'yes' : 'no'}
            </AppText>
          ))}
        </View>
      )}
    </Panel>
  );
};

HolePanel.propTypes = {
  hole: PropTypes.object.isRequired,
  holes: PropTypes.array.isRequired,
  onTap: PropTypes.func.isRequired,
};

export default HolePanel;
