/**
 * Returns a function that runs `operation` with no two runs overlapping. Calls that arrive before
 * a queued run starts share that run. Each call resolves when a run that began after it has ended.
 */
export function serializeCalls(operation: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return operation();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
