import { useMemo, useState } from 'react';
import { createRetryQueue } from '../helpers/retryQueue.helper';

/**
 * Ordered writes for a screen that saves at every tap. `unsavedText` lists the labels of the
 * writes held back by a failure and is empty otherwise. `enqueue` is referentially stable.
 */
const useWriteQueue = () => {
  const [unsavedText, setUnsavedText] = useState('');
  const [queue] = useState(() => createRetryQueue((labels) => setUnsavedText(labels.join(', '))));

  return useMemo(
    () => ({ enqueue: queue.enqueue, retry: queue.flush, unsavedText }),
    [queue, unsavedText],
  );
};

export default useWriteQueue;
