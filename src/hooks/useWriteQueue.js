import { useMemo, useState } from 'react';
import { createRetryQueue } from '../helpers/retryQueue.helper';

const MAX_LISTED_LABEL_COUNT = 4;

const summarizeLabels = (labels) => {
  const listedText = labels.slice(0, MAX_LISTED_LABEL_COUNT).join(', ');
  const unlistedCount = labels.length - MAX_LISTED_LABEL_COUNT;
  return unlistedCount > 0 ? `${listedText} and ${unlistedCount} more` : listedText;
};

/**
 * Ordered writes for a screen that saves at every tap. `unsavedText` lists the labels of the
 * writes held back by a failure and is empty otherwise. `enqueue` is referentially stable.
 */
const useWriteQueue = () => {
  const [unsavedText, setUnsavedText] = useState('');
  const [queue] = useState(() =>
    createRetryQueue((labels) => setUnsavedText(summarizeLabels(labels))),
  );

  return useMemo(
    () => ({ enqueue: queue.enqueue, retry: queue.flush, unsavedText }),
    [queue, unsavedText],
  );
};

export default useWriteQueue;
