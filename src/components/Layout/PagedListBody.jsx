import PropTypes from 'prop-types';
import QueryContent, { hasQueryData } from '../QueryContent';
import ListBody from './ListBody';

/** A list over a `usePagedQuery` result, with its loading and failed states. */
const PagedListBody = ({ query, emptyState, ...listProps }) => (
  <ListBody
    items={hasQueryData(query) ? query.data : []}
    emptyState={<QueryContent query={query}>{() => emptyState}</QueryContent>}
    onEndReached={query.loadMore}
    {...listProps}
  />
);

PagedListBody.propTypes = {
  query: PropTypes.object.isRequired,
  emptyState: PropTypes.element.isRequired,
};

export default PagedListBody;
