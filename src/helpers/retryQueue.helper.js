/**
 * An ordered queue of writes. A failed write stays at the head and holds back later ones until a
 * retry succeeds. `onIdle(labels)` receives the labels still pending each time the queue stops.
 */
export const createRetryQueue = (onIdle) => {
  let pendingWrites = [];
  let isFlushing = false;

  const flush = async () => {
    if (isFlushing) return;
    isFlushing = true;
    try {
      while (pendingWrites.length > 0) {
        const [write] = pendingWrites;
        await write.run();
        pendingWrites = pendingWrites.filter((pendingWrite) => pendingWrite !== write);
      }
    } catch {
      // The failed write stays in `pendingWrites`; `onIdle` reports it.
    }
    isFlushing = false;
    onIdle(pendingWrites.map(({ label }) => label));
  };

  /** Appends `{ label, run, key? }`. A write with a `key` supersedes pending ones with that key. */
  const enqueue = (write) => {
    if (write.key) pendingWrites = pendingWrites.filter(({ key }) => key !== write.key);
    pendingWrites.push(write);
    flush();
  };

  return { enqueue, flush };
};
