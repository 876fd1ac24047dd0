/** Returns `enqueueTask(key, runTask)`, which starts a task once the earlier ones with that key have settled. */
export function createKeyedQueue() {
  const lastTasksByKey = new Map();

  return async function enqueueTask(key, runTask) {
    const task = Promise.allSettled([lastTasksByKey.get(key)]).then(() => runTask());
    lastTasksByKey.set(key, task);
    try {
      return await task;
    } finally {
      if (lastTasksByKey.get(key) === task) {
        lastTasksByKey.delete(key);
      }
    }
  };
}
