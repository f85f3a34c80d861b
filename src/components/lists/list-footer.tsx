import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/sync/query-boundary';
import { Banner } from '@/components/ui/banner';
import { Skeleton } from '@/components/ui/skeleton';
import type { QueryStatus } from '@/store/record-selectors';

export interface ListFooterProps {
  /** Anything but `ready` means that items may be missing. */
  status: QueryStatus;
  onRetry: () => void;
  isEmpty: boolean;
  emptyState: ReactElement;
  skeleton?: ReactElement;
}

/** Ends a list: its whole state while it has no items, and otherwise that of its next page. */
export function ListFooter({
  status,
  onRetry,
  isEmpty,
  emptyState,
  skeleton,
}: ListFooterProps): ReactElement | null {
  const { t } = useTranslation();
  if (isEmpty) {
    return (
      <QueryBoundary status={status} onRetry={onRetry} skeleton={skeleton}>
        {emptyState}
      </QueryBoundary>
    );
  }
  switch (status) {
    case 'ready':
      return null;
    case 'loading':
      return skeleton ?? <Skeleton cardCount={1} />;
    case 'uncached':
      return <Banner icon="cloud-offline-outline" title={t('sync.incompleteList.uncached')} />;
    case 'error':
      return (
        <Banner
          icon="alert-circle-outline"
          color="danger"
          title={t('sync.incompleteList.error')}
          actions={[{ label: t('common.retry'), onPress: onRetry }]}
        />
      );
  }
}
