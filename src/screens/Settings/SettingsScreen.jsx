import { useNavigation } from '@react-navigation/native';
import DeleteButton from '../../components/DeleteButton';
import DetailRow from '../../components/DetailRow';
import FlowLayout from '../../components/Layout/FlowLayout';
import ScrollBody from '../../components/Layout/ScrollBody';
import Panel from '../../components/Panel';
import QueryContent from '../../components/QueryContent';
import RowList from '../../components/RowList';
import ReminderPanel from '../../components/Settings/ReminderPanel';
import UnitsPanel from '../../components/Settings/UnitsPanel';
import WeeklyTargetRow from '../../components/Settings/WeeklyTargetRow';
import UnsavedWritesBanner from '../../components/UnsavedWritesBanner';
import { ROUTES } from '../../constants/routes.constants';
import { describeLastBackup } from '../../helpers/backupText.helper';
import useReminder from '../../hooks/Settings/useReminder';
import useSettingsActions from '../../hooks/Settings/useSettingsActions';
import useSettings from '../../hooks/useSettings';

const SettingsScreen = () => {
  const navigation = useNavigation();
  const settings = useSettings();
  const { queue, weekQuery, changeUnit, changeWeeklyTarget, deleteAllData } = useSettingsActions();
  const reminder = useReminder(queue.enqueue);

  const handleDeleteAll = async () => {
    await deleteAllData();
    // Remounting the tabs drops their searches and filters, which can name deleted clubs.
    navigation.reset({ routes: [{ name: ROUTES.TABS }] });
  };

  return (
    <FlowLayout title="Settings">
      <UnsavedWritesBanner queue={queue} />
      <ScrollBody>
        <UnitsPanel settings={settings} onChange={changeUnit} />
        <Panel>
          <RowList>
            <QueryContent query={weekQuery}>
              {({ targetMin }) => (
                <WeeklyTargetRow targetMin={targetMin} onSave={changeWeeklyTarget} />
              )}
            </QueryContent>
            <DetailRow
              icon="bag-personal-outline"
              label="Your bag"
              onPress={() => navigation.navigate(ROUTES.BAG)}
            />
          </RowList>
        </Panel>
        <ReminderPanel settings={settings} reminder={reminder} />
        <Panel>
          <RowList>
            <DetailRow
              icon="content-save-outline"
              label="Journal backup"
              description={describeLastBackup(settings.lastBackupAt)}
              onPress={() => navigation.navigate(ROUTES.BACKUP)}
            />
            <DetailRow
              icon="file-import-outline"
              label="Import from CSV"
              onPress={() => navigation.navigate(ROUTES.IMPORT)}
            />
            <DetailRow
              icon="information-outline"
              label="About and privacy"
              onPress={() => navigation.navigate(ROUTES.ABOUT)}
            />
          </RowList>
        </Panel>
        <DeleteButton
          label="Delete all data"
          message="Every session, round and goal will be deleted, along with exported files and the reminder. Your bag and settings go back to how they started. Pro stays. This can’t be undone."
          onDelete={handleDeleteAll}
        />
      </ScrollBody>
    </FlowLayout>
  );
};

export default SettingsScreen;
