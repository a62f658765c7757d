import ActionButton from '../../components/ActionButton';
import DetailRow from '../../components/DetailRow';
import FlowLayout from '../../components/Layout/FlowLayout';
import ScrollBody from '../../components/Layout/ScrollBody';
import Panel from '../../components/Panel';
import LockedPreview from '../../components/Pro/LockedPreview';
import RowList from '../../components/RowList';
import TaskStatus from '../../components/TaskStatus';
import { EXPORT_FILE_NAMES } from '../../constants/files.constants';
import useExport from '../../hooks/Stats/useExport';
import useSettings from '../../hooks/useSettings';

const FILE_DESCRIPTIONS = {
  [EXPORT_FILE_NAMES.rounds]: 'A row for each round, with every hole',
  [EXPORT_FILE_NAMES.sessions]: 'A row for each session, with its journal',
  [EXPORT_FILE_NAMES.shots]: 'A row for each shot and putt',
};

const ExportFiles = () => {
  const { task, isReady, shareExport } = useExport();

  return (
    <TaskStatus task={task}>
      {isReady && (
        <Panel caption="Ready for any spreadsheet">
          <RowList>
            {Object.entries(FILE_DESCRIPTIONS).map(([fileName, description]) => (
              <DetailRow key={fileName} label={fileName} description={description}>
                <ActionButton
                  label="Share"
                  aria-label={`Share ${fileName}`}
                  icon="export-variant"
                  size="compact"
                  onPress={() => shareExport(fileName)}
                />
              </DetailRow>
            ))}
          </RowList>
        </Panel>
      )}
    </TaskStatus>
  );
};

const ExportScreen = () => {
  const { proUnlocked } = useSettings();

  return (
    <FlowLayout title="Export">
      <ScrollBody>
        {proUnlocked ? (
          <ExportFiles />
        ) : (
          <LockedPreview
            caption="Spreadsheet export"
            sketch="table"
            description="Your rounds, sessions and shots as three CSV files."
            isPrimary
          />
        )}
      </ScrollBody>
    </FlowLayout>
  );
};

export default ExportScreen;
