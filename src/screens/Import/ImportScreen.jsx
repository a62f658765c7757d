import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/ActionButton';
import ImportIntro from '../../components/Import/ImportIntro';
import ImportPreview from '../../components/Import/ImportPreview';
import ImportResult from '../../components/Import/ImportResult';
import BottomBar from '../../components/Layout/BottomBar';
import FlowLayout from '../../components/Layout/FlowLayout';
import ScrollBody from '../../components/Layout/ScrollBody';
import QueryContent from '../../components/QueryContent';
import StatusMessage from '../../components/StatusMessage';
import TaskStatus from '../../components/TaskStatus';
import { ROUTES } from '../../constants/routes.constants';
import { formatCount } from '../../helpers/format.helper';
import { formatEntryCount } from '../../helpers/Import/importText.helper';
import useImport from '../../hooks/Import/useImport';
import useSettings from '../../hooks/useSettings';

const SHOTS_DESTINATION = { label: 'See your yardage book', screen: ROUTES.YARDAGE };
const ROUNDS_DESTINATION = { label: 'See your rounds', screen: ROUTES.ROUNDS };

/** Returns null when the plan has nothing to ask and nothing to import. */
const getConfirmLabel = ({ source, openQuestionCount, changes }) => {
  if (openQuestionCount > 0) return `${formatCount(openQuestionCount, 'question')} to answer`;
  return changes.newCount > 0 ? `Import ${formatEntryCount(source, changes.newCount)}` : null;
};

const ImportScreen = () => {
  const navigation = useNavigation();
  const { distanceUnit } = useSettings();
  const { task, source, answers, planQuery, canImport, result, isUndone, ...actions } = useImport();

  const renderStep = () => {
    if (result) {
      return (
        <ImportResult
          plan={result.plan}
          onChooseFile={actions.chooseFile}
          onUndo={actions.undoImport}
        />
      );
    }
    if (isUndone) {
      return (
        <StatusMessage
          icon="undo"
          title="Import undone"
          message="Your journal is as it was before."
        />
      );
    }
    if (source === null) return <ImportIntro />;
    return (
      <>
        <QueryContent query={planQuery}>
          {(plan) => (
            <ImportPreview
              plan={plan}
              answers={answers}
              unit={distanceUnit}
              onAnswerQuestion={actions.answerQuestion}
              onAnswerClub={actions.answerClub}
            />
          )}
        </QueryContent>
        <ActionButton
          label="Choose another file"
          icon="file-outline"
          onPress={actions.chooseFile}
        />
      </>
    );
  };

  const renderMainAction = () => {
    if (result) {
      const { label, screen } = result.plan.source.hasShots
        ? SHOTS_DESTINATION
        : ROUNDS_DESTINATION;
      return <BottomBar label={label} onPress={() => navigation.popTo(ROUTES.TABS, { screen })} />;
    }
    if (source === null) {
      return <BottomBar label="Choose a file" icon="file-outline" onPress={actions.chooseFile} />;
    }
    const label = planQuery.data && getConfirmLabel(planQuery.data);
    return (
      label && <BottomBar label={label} isDisabled={!canImport} onPress={actions.confirmImport} />
    );
  };

  return (
    <FlowLayout title="Import from CSV">
      <ScrollBody>
        <TaskStatus task={task}>{renderStep()}</TaskStatus>
      </ScrollBody>
      {task.title === null && renderMainAction()}
    </FlowLayout>
  );
};

export default ImportScreen;
