import type { AppThunk } from '../types';

/** Writes every changed slice to the device now. Timers do not run while Android backgrounds the app. */
export function flushStorage(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, extra) => extra.flushStorage();
}
