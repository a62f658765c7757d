import { useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useWatch } from 'react-hook-form';
import DeleteButton from '../../components/DeleteButton';
import ChoiceField from '../../components/Forms/ChoiceField';
import DateField from '../../components/Forms/DateField';
import FormBody from '../../components/Forms/FormBody';
import TextField from '../../components/Forms/TextField';
import FlowLayout from '../../components/Layout/FlowLayout';
import QueryScreen from '../../components/Layout/QueryScreen';
import SaveActionButton from '../../components/SaveActionButton';
import { GOAL_METRICS } from '../../constants/goals.constants';
import { formatDay } from '../../helpers/day.helper';
import { formatFieldNumber } from '../../helpers/format.helper';
import { formatHandicap } from '../../helpers/handicap.helper';
import { useGoalEditor } from '../../hooks/Goals/useGoals';
import useCalendar from '../../hooks/useCalendar';
import useSchemaForm from '../../hooks/useSchemaForm';
import { createGoalFormSchema } from '../../schemas/goal.schema';

const METRIC_OPTIONS = Object.entries(GOAL_METRICS).map(([value, { label }]) => ({ value, label }));

const ROUND_TARGET_PROPS = {
  inputMode: 'decimal',
  hint: 'Measured over your last ten rounds, once you have three.',
};
const TARGET_PROPS = {
  weekly_minutes: { inputMode: 'numeric', hint: 'Measured from Monday to Sunday.' },
  // The decimal keypad has no plus key.
  handicap: {
    keyboardType: 'numbers-and-punctuation',
    hint: 'For a plus handicap, type it like +2.0.',
  },
};

const GoalForm = ({ goal, editor }) => {
  const navigation = useNavigation();
  const { today } = useCalendar();
  const form = useSchemaForm(createGoalFormSchema({ today, storedDeadline: goal.deadline }), {
    metric: goal.metric,
    target:
      goal.metric === 'handicap' ? formatHandicap(goal.target) : formatFieldNumber(goal.target),
    deadline: goal.deadline === null ? '' : formatDay(goal.deadline),
  });
  const metric = useWatch({ control: form.control, name: 'metric' });

  const handleArchive = async () => {
    await editor.setArchived(!goal.archived);
    navigation.goBack();
  };

  const handleDelete = async () => {
    form.reset();
    await editor.removeGoal();
    navigation.goBack();
  };

  return (
    <FlowLayout title={goal.id ? 'Edit goal' : 'New goal'}>
      <FormBody form={form} onSave={editor.saveValues} onSaved={() => navigation.goBack()}>
        <ChoiceField name="metric" label="What to improve" layout="wrap" options={METRIC_OPTIONS} />
        <TextField
          name="target"
          label={`Target (${GOAL_METRICS[metric].unitName})`}
          {...(TARGET_PROPS[metric] ?? ROUND_TARGET_PROPS)}
        />
        <DateField name="deadline" label="Deadline" placeholder="Optional" earliestDay={today} />
        {goal.id && (
          <>
            <SaveActionButton
              label={goal.archived ? 'Bring goal back' : 'Archive goal'}
              icon="archive-outline"
              isDisabled={form.formState.isDirty}
              onPress={handleArchive}
            />
            <DeleteButton
              label="Delete goal"
              message="Only the goal is deleted. Your sessions and rounds stay."
              onDelete={handleDelete}
            />
          </>
        )}
      </FormBody>
    </FlowLayout>
  );
};

GoalForm.propTypes = { goal: PropTypes.object.isRequired, editor: PropTypes.object.isRequired };

const GoalFormScreen = () => {
  const editor = useGoalEditor(useRoute().params?.goalId);

  return (
    <QueryScreen title="Goal" query={editor.query}>
      {(goal) => <GoalForm goal={goal} editor={editor} />}
    </QueryScreen>
  );
};

export default GoalFormScreen;
