import { useState } from 'react';

const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 50;

/** Pages through `totalCount` items that are already in memory. */
const useShownCount = (totalCount) => {
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  return {
    shownCount,
    hasMore: totalCount > shownCount,
    showMore: () => setShownCount((count) => count + PAGE_SIZE),
  };
};

export default useShownCount;
