/** Returns `enqueue(task)`, which starts each task after the previous one has settled. */
export const createTaskQueue = () => {
  let lastTask = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
};
