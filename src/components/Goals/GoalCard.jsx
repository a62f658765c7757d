import { View } from 'react-native';
import PropTypes from 'prop-types';
import { GOAL_STATE_LABELS } from '../../constants/goals.constants';
import { getGoalProgress } from '../../helpers/goal.helper';
import {
  describeGoalDeadline,
  describeGoalValue,
  getGoalTitle,
} from '../../helpers/goalText.helper';
import useCalendar from '../../hooks/useCalendar';
import { commonStyles } from '../../styles/common.styles';
import AppText from '../AppText';
import Panel from '../Panel';
import ProgressMeter from '../ProgressMeter';
import Touchable from '../Touchable';

const STATE_TONES = { active: 'quiet', met: 'gold', missed: 'warning', archived: 'quiet' };

const GoalCard = ({ goal, onPress }) => {
  const { today } = useCalendar();
  const title = getGoalTitle(goal);
  const stateLabel = GOAL_STATE_LABELS[goal.state];
  const details = [describeGoalValue(goal), describeGoalDeadline(goal, today)];

  return (
    <Touchable aria-label={[title, stateLabel, ...details].join(', ')} onPress={onPress}>
      <Panel>
        <View style={commonStyles.row}>
          <AppText variant="strong" style={commonStyles.fill}>
            {title}
          </AppText>
          <AppText variant="caption" tone={STATE_TONES[goal.state]} isControl>
            {stateLabel}
          </AppText>
        </View>
        <ProgressMeter label={title} ratio={getGoalProgress(goal)} />
        <View style={commonStyles.splitRow}>
          {details.map((detail) => (
            <AppText key={detail} variant="small" tone="quiet" style={commonStyles.shrink}>
              {detail}
            </AppText>
          ))}
        </View>
      </Panel>
    </Touchable>
  );
};

GoalCard.propTypes = { goal: PropTypes.object.isRequired, onPress: PropTypes.func.isRequired };

export default GoalCard;
