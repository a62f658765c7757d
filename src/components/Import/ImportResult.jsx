import PropTypes from 'prop-types';
import { describePlanTotals, formatEntryCount } from '../../helpers/Import/importText.helper';
import ActionButton from '../ActionButton';
import Note from '../Note';
import Panel from '../Panel';
import StatusMessage from '../StatusMessage';

const ImportResult = ({ plan, onChooseFile, onUndo }) => (
  <>
    <Panel isLead>
      <StatusMessage
        icon="check-circle-outline"
        title={`${formatEntryCount(plan.source, plan.changes.newCount)} imported`}
        message={describePlanTotals(plan)}
      />
    </Panel>
    <ActionButton label="Choose another file" icon="file-outline" onPress={onChooseFile} />
    <ActionButton label="Undo import" icon="undo" variant="warning" onPress={onUndo} />
    <Note text="You can undo this until you leave this screen or open another file. After that, edit or delete the entries like any others." />
  </>
);

ImportResult.propTypes = {
  plan: PropTypes.object.isRequired,
  onChooseFile: PropTypes.func.isRequired,
  onUndo: PropTypes.func.isRequired,
};

export default ImportResult;
