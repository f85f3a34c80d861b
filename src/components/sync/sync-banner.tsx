import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useConfirmation } from '@/components/ui/use-confirmation';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import {
  selectPendingBatchCount,
  selectRefusedBatchCount,
  selectSendFailureCount,
} from '@/store/queue/queue-slice';
import { discardRefusedBatches, retryRefusedBatches } from '@/store/queue/queue-thunks';
import { selectRefusedTitles } from '@/store/record-selectors';
import { selectHasStorageError, selectIsOnline } from '@/store/session-slice';

function RefusalBanner({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();

  async function handleDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discard.title'),
      message: [t('sync.discard.message'), ...selectRefusedTitles(store.getState())].join('\n• '),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await store.dispatch(discardRefusedBatches());
  }

  return (
    <Banner
      icon="alert-circle-outline"
      color="danger"
      title={t('sync.refusedCount', { count })}
      actions={[
        { label: t('common.retry'), onPress: () => store.dispatch(retryRefusedBatches()) },
        { label: t('common.discard'), onPress: handleDiscard },
      ]}
    />
  );
}

/** Shows the most serious sync problem, or nothing when there is none. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const hasStorageError = useAppSelector(selectHasStorageError);
  const pendingCount = useAppSelector(selectPendingBatchCount);
  const refusedCount = useAppSelector(selectRefusedBatchCount);
  const sendFailureCount = useAppSelector(selectSendFailureCount);

  if (refusedCount > 0) return <RefusalBanner count={refusedCount} />;
  if (hasStorageError) {
    return (
      <Banner
        icon="warning-outline"
        color="danger"
        title={t('sync.storageError.title')}
        message={t('sync.storageError.message')}
      />
    );
  }
  if (isOnline && sendFailureCount === 0) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t(isOnline ? 'sync.unreachableTitle' : 'sync.offlineTitle')}
      message={
        pendingCount > 0 ? t('sync.pendingCount', { count: pendingCount }) : t('sync.showingCache')
      }
    />
  );
}
