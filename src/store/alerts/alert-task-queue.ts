let lastTask = Promise.resolve();

/**
 * Runs `task` after every earlier one, since each reads the phone's notifications and then changes
 * them. Never rejects: a failure is logged, and the next reconciliation repairs it.
 */
export function enqueueAlertTask(task: () => Promise<void>): Promise<void> {
  lastTask = lastTask.then(task).catch((error) => console.warn('Updating alerts failed', error));
  return lastTask;
}
