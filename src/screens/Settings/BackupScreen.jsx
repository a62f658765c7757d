import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import FlowLayout from '../../components/Layout/FlowLayout';
import ScrollBody from '../../components/Layout/ScrollBody';
import Panel from '../../components/Panel';
import BackupPreview from '../../components/Settings/BackupPreview';
import StatusMessage from '../../components/StatusMessage';
import TaskStatus from '../../components/TaskStatus';
import { MAX_BACKUP_MEGABYTES } from '../../constants/limits.constants';
import { describeLastBackup } from '../../helpers/backupText.helper';
import useBackup from '../../hooks/Settings/useBackup';
import useSettings from '../../hooks/useSettings';

const BackupScreen = () => {
  const navigation = useNavigation();
  const { lastBackupAt } = useSettings();
  const { task, preview, isRestored, createBackup, pickBackup, confirmRestore, cancelRestore } =
    useBackup();

  const renderStep = () => {
    if (isRestored) {
      return (
        <StatusMessage
          icon="check-circle-outline"
          title="Your backup is loaded"
          actionLabel="Go to Home"
          onAction={navigation.popToTop}
        />
      );
    }
    if (preview) {
      return (
        <BackupPreview
          header={preview.backup.header}
          currentCounts={preview.currentCounts}
          onConfirm={confirmRestore}
          onCancel={cancelRestore}
        />
      );
    }
    return (
      <>
        <Panel isLead caption={describeLastBackup(lastBackupAt)}>
          <AppText>
            Your journal lives only on this phone. A backup is one file that holds all of it. Send
            it somewhere safe.
          </AppText>
          <ActionButton
            label="Back up now"
            icon="export-variant"
            variant="primary"
            onPress={createBackup}
          />
        </Panel>
        <Panel caption="Get a journal back">
          <AppText tone="quiet">
            Choose a backup of up to {MAX_BACKUP_MEGABYTES} MB. You’ll see what it holds before
            anything changes. A backup doesn’t include Pro: the Pro card on Home brings a purchase
            back.
          </AppText>
          <ActionButton label="Load a backup" icon="file-outline" onPress={pickBackup} />
        </Panel>
      </>
    );
  };

  return (
    <FlowLayout title="Journal backup">
      <ScrollBody>
        <TaskStatus task={task}>{renderStep()}</TaskStatus>
      </ScrollBody>
    </FlowLayout>
  );
};

export default BackupScreen;
