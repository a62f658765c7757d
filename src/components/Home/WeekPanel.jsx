import PropTypes from 'prop-types';
import { formatCount } from '../../helpers/format.helper';
import AppText from '../AppText';
import HeroFigure from '../HeroFigure';
import Note from '../Note';
import Panel from '../Panel';
import ProgressMeter from '../ProgressMeter';

const WeekPanel = ({ week: { minutes, targetMin, isMet, streakWeekCount, remainingDayCount } }) => (
  <Panel
    isLead
    caption="This week"
    accessory={
      streakWeekCount > 0 ? (
        <Note icon="fire" tone="gold" text={`${streakWeekCount}-week streak`} />
      ) : (
        <Note icon="fire" text="No streak yet" />
      )
    }
  >
    <HeroFigure value={minutes} suffix={`/${targetMin} min`} />
    <ProgressMeter label="Weekly practice target" ratio={minutes / targetMin} />
    <AppText variant="small" tone="quiet">
      {isMet
        ? 'Target met for this week'
        : `${formatCount(targetMin - minutes, 'minute')} to go, ${formatCount(remainingDayCount, 'day')} left`}
    </AppText>
  </Panel>
);

WeekPanel.propTypes = { week: PropTypes.object.isRequired };

export default WeekPanel;
