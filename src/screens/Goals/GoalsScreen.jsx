import { useNavigation } from '@react-navigation/native';
import GoalCard from '../../components/Goals/GoalCard';
import BottomBar from '../../components/Layout/BottomBar';
import FlowLayout from '../../components/Layout/FlowLayout';
import ScrollBody from '../../components/Layout/ScrollBody';
import QueryContent from '../../components/QueryContent';
import StatusMessage from '../../components/StatusMessage';
import { GOAL_STATE_LABELS } from '../../constants/goals.constants';
import { ROUTES } from '../../constants/routes.constants';
import { sortBy } from '../../helpers/collection.helper';
import { useGoalList } from '../../hooks/Goals/useGoals';

const getStateOrder = (goal) => Object.keys(GOAL_STATE_LABELS).indexOf(goal.state);

const GoalsScreen = () => {
  const navigation = useNavigation();
  const query = useGoalList();

  return (
    <FlowLayout title="Goals">
      <ScrollBody>
        <QueryContent query={query}>
          {(goals) =>
            goals.length === 0 ? (
              <StatusMessage
                icon="bullseye-arrow"
                title="No goals yet"
                message="Aim for more practice, more fairways or greens, fewer putts or a lower handicap."
              />
            ) : (
              sortBy(goals, getStateOrder).map((goal) => (
                <GoalCard
                  key={goal.id}
                  goal={goal}
                  onPress={() => navigation.navigate(ROUTES.GOAL_FORM, { goalId: goal.id })}
                />
              ))
            )
          }
        </QueryContent>
      </ScrollBody>
      <BottomBar
        label="New goal"
        icon="plus"
        onPress={() => navigation.navigate(ROUTES.GOAL_FORM)}
      />
    </FlowLayout>
  );
};

export default GoalsScreen;
