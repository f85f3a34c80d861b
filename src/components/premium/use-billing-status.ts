import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import type { BillingStatus } from '@/services/billing/billing';
import { selectIsOnline } from '@/store/session-slice';

/** Null until the app store answers. It is asked again when connectivity changes. */
export function useBillingStatus(): BillingStatus | null {
  const { billing } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [status, setStatus] = useState<BillingStatus | null>(null);

  useEffect(() => {
    void billing.getStatus().then(setStatus);
  }, [billing, isOnline]);

  return status;
}
