import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { getDeletionState } from '@/store/account/deletion-state';

/** Returns true on the first Sign-in screen after an account deletion. */
export function useDeletionNotice(): boolean {
  const services = useServices();
  const [hasNotice, setHasNotice] = useState(false);

  useEffect(() => {
    const deletionState = getDeletionState(services);
    void deletionState.read().then(async (state) => {
      if (!state?.isComplete) return;
      setHasNotice(true);
      await deletionState.write(null);
    });
  }, [services]);

  return hasNotice;
}
