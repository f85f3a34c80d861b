import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Skeleton } from '@/components/ui/skeleton';
import type { QueryStatus } from '@/store/record-selectors';

export interface ListFooterProps {
  /** Anything but `ready` means that items may be missing. */
  status: QueryStatus;
  onRetry: () => void;
}

/** Ends a list that has items, while its next page is loading or unreachable. */
export function ListFooter({ status, onRetry }: ListFooterProps): ReactElement | null {
  const { t } = useTranslation();
  switch (status) {
    case 'ready':
      return null;
    case 'loading':
      return <Skeleton cardCount={1} />;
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
