import PropTypes from 'prop-types';
import { sumBy } from '../../helpers/collection.helper';
import { formatCount } from '../../helpers/format.helper';
import {
  describeDayRange,
  describePlanTotals,
  formatEntryCount,
} from '../../helpers/Import/importText.helper';
import AppText from '../AppText';
import Note from '../Note';
import Panel from '../Panel';

const getHeadline = ({ source, changes }) => {
  if (changes === null) return `${formatEntryCount(source, source.entries.length)} found`;
  if (changes.newCount > 0) return `${formatEntryCount(source, changes.newCount)} to import`;
  return changes.duplicateCount > 0 ? 'Nothing new to import' : 'Nothing to import';
};

const ImportSummary = ({ plan }) => {
  const { source, changes } = plan;
  const skippedCount = sumBy(changes?.skippedRows ?? [], (note) => note.rowCount);

  return (
    <Panel isLead>
      <AppText variant="small" tone="quiet" numberOfLines={1} ellipsizeMode="middle">
        {source.fileName}
      </AppText>
      <AppText variant="cardTitle" aria-live="polite">
        {getHeadline(plan)}
      </AppText>
      {changes?.newCount > 0 && (
        <>
          <AppText>{describeDayRange(changes)}</AppText>
          <AppText tone="quiet">{describePlanTotals(plan)}</AppText>
        </>
      )}
      {changes?.duplicateCount > 0 && (
        <Note
          icon="check-circle-outline"
          text={`${formatEntryCount(source, changes.duplicateCount)} already in your journal`}
        />
      )}
      {skippedCount > 0 && (
        <Note text={`${formatCount(skippedCount, 'row')} skipped, listed below`} />
      )}
    </Panel>
  );
};

ImportSummary.propTypes = { plan: PropTypes.object.isRequired };

export default ImportSummary;
