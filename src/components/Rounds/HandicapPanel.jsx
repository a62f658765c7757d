import PropTypes from 'prop-types';
import { MIN_ROUND_COUNT } from '../../constants/rounds.constants';
import { formatCount, formatTenths } from '../../helpers/format.helper';
import { formatHandicap } from '../../helpers/handicap.helper';
import AppText from '../AppText';
import HeroFigure from '../HeroFigure';
import Panel from '../Panel';

const describeBasis = ({ entries, rule }) => {
  if (!rule) {
    return `Add ${formatCount(MIN_ROUND_COUNT - entries.length, 'more round')} with a course rating and slope. Two nines make a round.`;
  }
  const selection =
    rule.lowestCount === 1 ? 'The lowest' : `The mean of the lowest ${rule.lowestCount}`;
  const adjustment =
    rule.adjustment === 0 ? 'no adjustment' : `an adjustment of ${formatTenths(rule.adjustment)}`;
  return `${selection} of your last ${entries.length} differentials, with ${adjustment}.`;
};

const HandicapPanel = ({ summary, accessory }) => (
  <Panel isLead caption="Handicap estimate" accessory={accessory}>
    {summary.index === null ? (
      <AppText variant="figure">Need {MIN_ROUND_COUNT} rounds</AppText>
    ) : (
      <HeroFigure value={formatHandicap(summary.index)} />
    )}
    <AppText variant="small" tone="quiet">
      {describeBasis(summary)}
      {summary.waitingNine && ' One nine is waiting for a second.'}
    </AppText>
  </Panel>
);

HandicapPanel.propTypes = { summary: PropTypes.object.isRequired, accessory: PropTypes.node };

export default HandicapPanel;
