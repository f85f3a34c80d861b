import { useRef, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import type { ContactSupportRequest } from '@core/api/account';
import type { ApiResult } from '@core/api/errors';
import type { SupportRequest } from '@core/records/support-request';

interface SupportRequestState {
  /** Null until a request has been answered. */
  result: ApiResult<SupportRequest> | null;
  sendRequest: (values: { body: string }) => Promise<void>;
}

export function useSupportRequest(): SupportRequestState {
  const { api, createId } = useServices();
  const [result, setResult] = useState<ApiResult<SupportRequest> | null>(null);
  const requestRef = useRef<ContactSupportRequest>(null);

  async function sendRequest({ body }: { body: string }): Promise<void> {
    // A retry of the same text keeps its id, so a request whose response was lost is stored once.
    if (requestRef.current?.body !== body) requestRef.current = { requestId: createId(), body };
    setResult(null);
    setResult(await api.call('contactSupport', requestRef.current));
  }

  return { result, sendRequest };
}
