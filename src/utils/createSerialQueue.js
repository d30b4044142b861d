/** Returns enqueue(task), which runs async tasks one at a time and returns each one's result. */
export const createSerialQueue = () => {
  let lastTask = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    // The caller receives the rejection; the queue only needs to continue.
    lastTask = result.catch(() => {});
    return result;
  };
};
