import PropTypes from 'prop-types';
import QueryContent, { hasQueryData } from '../QueryContent';
import FlowLayout from './FlowLayout';
import ScrollBody from './ScrollBody';

/** For a screen whose whole frame depends on `query`: shows a frame with `title` until it loads. */
const QueryScreen = ({ title, query, children }) => {
  if (hasQueryData(query)) return children(query.data);
  return (
    <FlowLayout title={title}>
      <ScrollBody>
        <QueryContent query={query} />
      </ScrollBody>
    </FlowLayout>
  );
};

QueryScreen.propTypes = {
  title: PropTypes.string.isRequired,
  query: PropTypes.object.isRequired,
  children: PropTypes.func.isRequired,
};

export default QueryScreen;
