/**
 * Wraps `task` so that one run is active at a time. All calls made during a run share a single
 * following run, so every caller gets a result that was requested after its call.
 *
 * @param {() => Promise<void>} task
 */
export function coalesceCalls(task) {
  let activeRun = null;
  let queuedRun = null;

  function startRun() {
    queuedRun = null;
    activeRun = task().finally(() => {
      activeRun = null;
    });
    return activeRun;
  }

  return function requestRun() {
    if (queuedRun) return queuedRun;
    if (!activeRun) return startRun();
    queuedRun = activeRun.then(startRun, startRun);
    return queuedRun;
  };
}
