/** Returns `enqueue(task)`, which runs async tasks one at a time in call order. */
export const createTaskQueue = () => {
  let tail = Promise.resolve();

  return (task) => {
    const result = tail.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    tail = result.catch(() => {});
    return result;
  };
};
