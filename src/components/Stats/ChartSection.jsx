import PropTypes from 'prop-types';
import AppText from '../AppText';
import Panel from '../Panel';
import QueryContent from '../QueryContent';

/** A captioned card over `query`. It shows `emptyMessage` when `children(data)` renders nothing. */
const ChartSection = ({ query, emptyMessage, children, ...panelProps }) => (
  <Panel {...panelProps}>
    <QueryContent query={query}>
      {(data) => children(data) || <AppText tone="quiet">{emptyMessage}</AppText>}
    </QueryContent>
  </Panel>
);

ChartSection.propTypes = {
  query: PropTypes.object.isRequired,
  emptyMessage: PropTypes.string,
  children: PropTypes.func.isRequired,
};

export default ChartSection;
