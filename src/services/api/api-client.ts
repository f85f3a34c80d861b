import type { CallableName, RequestOf, ResponseOf } from '@core/api/callables';
import type { ApiResult } from '@core/api/errors';

export interface ApiClient {
  /** Never rejects. A timeout does not cancel the call, so requests carry an idempotency key. */
  call<N extends CallableName>(
    name: N,
    request: RequestOf<N>,
    options?: { timeoutMs: number },
  ): Promise<ApiResult<ResponseOf<N>>>;
}
