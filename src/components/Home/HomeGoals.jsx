import PropTypes from 'prop-types';
import { formatCount } from '../../helpers/format.helper';
import DetailRow from '../DetailRow';
import GoalCard from '../Goals/GoalCard';
import LinkButton from '../LinkButton';
import Note from '../Note';
import Panel from '../Panel';
import SectionTitle from '../SectionTitle';

/** `onOpenGoal` receives a goal's id, or nothing for a new goal. */
const HomeGoals = ({ goals, onSeeAll, onOpenGoal }) => {
  const activeGoals = goals.filter(({ state }) => state === 'active');
  const metCount = goals.length - activeGoals.length;

  return (
    <>
      <SectionTitle title="Goals">
        <LinkButton label="See all" aria-label="See all goals" onPress={onSeeAll} />
      </SectionTitle>
      {metCount > 0 && (
        <Note icon="trophy-outline" tone="gold" text={`${formatCount(metCount, 'goal')} met`} />
      )}
      {activeGoals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} onPress={() => onOpenGoal(goal.id)} />
      ))}
      {activeGoals.length === 0 && (
        <Panel>
          <DetailRow
            icon="bullseye-arrow"
            label="Set a goal"
            description="Pick a number to chase."
            onPress={onOpenGoal}
          />
        </Panel>
      )}
    </>
  );
};

HomeGoals.propTypes = {
  goals: PropTypes.array.isRequired,
  onSeeAll: PropTypes.func.isRequired,
  onOpenGoal: PropTypes.func.isRequired,
};

export default HomeGoals;
