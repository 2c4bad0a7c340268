/** Returns a function that runs each task after all earlier tasks have settled. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
