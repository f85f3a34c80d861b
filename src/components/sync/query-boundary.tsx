import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import type { QueryStatus } from '@/store/record-selectors';

interface QueryBoundaryProps {
  status: QueryStatus;
  onRetry: () => void;
  skeleton?: ReactNode;
  children?: ReactNode;
}

/** Shows `children` when a query is ready, and otherwise its loading, offline or error state. */
export function QueryBoundary({
  status,
  onRetry,
  skeleton,
  children,
}: QueryBoundaryProps): ReactNode {
  const { t } = useTranslation();
  switch (status) {
    case 'ready':
      return children;
    case 'loading':
      return skeleton ?? <Skeleton />;
    case 'uncached':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('sync.uncached.title')}
          message={t('sync.uncached.message')}
        />
      );
    case 'error':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('sync.error.title')}
          message={t('sync.error.message')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
        />
      );
  }
}
