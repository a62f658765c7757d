import { useCallback, useState } from 'react';
import useLiveQuery from './useLiveQuery';

const FIRST_PAGE_SIZE = 20;

/**
 * A live query over `getRows(sql, limit)`. `loadMore` doubles the limit, which keeps the total
 * work of scrolling through a list linear. A new `getRows` resets the limit.
 */
const usePagedQuery = (tables, getRows) => {
  const [page, setPage] = useState({ getRows, limit: FIRST_PAGE_SIZE });
  const limit = page.getRows === getRows ? page.limit : FIRST_PAGE_SIZE;
  const query = useLiveQuery(
    tables,
    useCallback((sql) => getRows(sql, limit), [getRows, limit]),
  );

  const loadMore = () => {
    if (query.data?.length === limit) setPage({ getRows, limit: limit * 2 });
  };

  return { ...query, loadMore };
};

export default usePagedQuery;
