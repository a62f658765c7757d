import PropTypes from 'prop-types';
import { formatPercent } from '../helpers/format.helper';
import AppText from './AppText';
import Panel from './Panel';
import ProgressMeter from './ProgressMeter';
import RetryBanner from './RetryBanner';

/** Shows a `useFileTask` task's progress in place of `children`, or its failure above them. */
const TaskStatus = ({ task: { title, ratio, failure }, children }) => {
  if (title !== null) {
    return (
      <Panel isLead caption={title}>
        <AppText variant="figure">{formatPercent(ratio)}</AppText>
        <ProgressMeter label={title} ratio={ratio} />
        <AppText variant="small" tone="quiet">
          Keep Strikebook open until this finishes.
        </AppText>
      </Panel>
    );
  }
  return (
    <>
      {failure && <RetryBanner message={failure.message} onRetry={failure.retry} />}
      {children}
    </>
  );
};

TaskStatus.propTypes = { task: PropTypes.object.isRequired, children: PropTypes.node };

export default TaskStatus;
