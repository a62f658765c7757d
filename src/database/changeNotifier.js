export const createChangeNotifier = () => {
  const subscriptions = new Set();

  /** Calls `listener` when any of `tables` changes. Returns the unsubscribe function. */
  const subscribe = (tables, listener) => {
    const subscription = { tables, listener };
    subscriptions.add(subscription);
    return () => subscriptions.delete(subscription);
  };

  const notify = (changedTables) => {
    for (const { tables, listener } of [...subscriptions]) {
      if (tables.some((table) => changedTables.includes(table))) listener();
    }
  };

  return { subscribe, notify };
};
