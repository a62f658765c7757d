import PropTypes from 'prop-types';
import { TABLES } from '../../constants/tables.constants';
import { formatDay, getLocalDay } from '../../helpers/day.helper';
import { formatInteger } from '../../helpers/format.helper';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import FigureTable from '../FigureTable';
import Panel from '../Panel';

const COLUMNS = [{ label: 'Now' }, { label: 'Backup', tone: 'gold' }];
const TABLE_LABELS = {
  [TABLES.SESSIONS]: 'Sessions',
  [TABLES.SHOTS]: 'Shots',
  [TABLES.PUTTS]: 'Putts',
  [TABLES.ROUNDS]: 'Rounds',
  [TABLES.GOALS]: 'Goals',
  [TABLES.CLUBS]: 'Clubs',
};

const BackupPreview = ({ header, currentCounts, onConfirm, onCancel }) => {
  const rows = Object.entries(TABLE_LABELS).map(([table, name]) => ({
    key: table,
    name,
    figures: [currentCounts[table], header.rowCounts[table]].map(formatInteger),
  }));

  return (
    <>
      <Panel caption={`Backup of ${formatDay(getLocalDay(header.createdAt))}`}>
        <AppText variant="heading">Replace your journal with this backup?</AppText>
        <AppText tone="quiet">
          Anything on this phone that isn’t in the backup will be lost. Pro and your reminder stay
          as they are.
        </AppText>
        <FigureTable nameLabel="Entries" columns={COLUMNS} rows={rows} />
      </Panel>
      <ActionButton label="Replace my journal" variant="warning" onPress={onConfirm} />
      <ActionButton label="Cancel" onPress={onCancel} />
    </>
  );
};

BackupPreview.propTypes = {
  header: PropTypes.object.isRequired,
  currentCounts: PropTypes.object.isRequired,
  onConfirm: PropTypes.func.isRequired,
  onCancel: PropTypes.func.isRequired,
};

export default BackupPreview;
