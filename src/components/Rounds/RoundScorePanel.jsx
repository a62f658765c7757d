import PropTypes from 'prop-types';
import { formatDay } from '../../helpers/day.helper';
import { formatTenths, joinParts, NO_VALUE } from '../../helpers/format.helper';
import { scoreFullRound } from '../../helpers/handicap.helper';
import {
  getGrossScore,
  getRunningTotals,
  getUnscoredHoles,
  isNine,
  isRoundComplete,
  isTotalOnly,
} from '../../helpers/round.helper';
import { formatHoleNumbers, formatToPar } from '../../helpers/roundText.helper';
import AppText from '../AppText';
import HeroFigure from '../HeroFigure';
import Panel from '../Panel';

const describeDifferential = (round) => {
  const blankHoles = getUnscoredHoles(round.holes);
  if (!isRoundComplete(round)) return 'In progress. It counts once you finish it.';
  if (blankHoles.length > 0) {
    return `No differential: no score on ${formatHoleNumbers(blankHoles)}.`;
  }
  if (round.rating === null) return 'No differential: add the course rating and slope to get one.';
  if (isNine(round)) return 'A nine pairs with another, in date order, to make one differential.';

  const { differential, adjustedGross } = scoreFullRound([round]);
  return `Differential ${formatTenths(differential)} · adjusted gross ${adjustedGross}`;
};

const RoundScorePanel = ({ round }) => {
  const { scoredCount, toPar } = getRunningTotals(round.holes);
  const progressText = scoredCount < round.holeCount ? ` through ${scoredCount}` : '';

  return (
    <Panel
      isLead
      caption={joinParts([
        formatDay(round.playedOn),
        `${round.holeCount} holes`,
        isTotalOnly(round) && 'Total only',
      ])}
    >
      <HeroFigure
        value={getGrossScore(round) || NO_VALUE}
        suffix={scoredCount > 0 ? `  ${formatToPar(toPar)}${progressText}` : ''}
      />
      <AppText variant="small" tone="quiet">
        {describeDifferential(round)}
      </AppText>
    </Panel>
  );
};

RoundScorePanel.propTypes = { round: PropTypes.object.isRequired };

export default RoundScorePanel;
