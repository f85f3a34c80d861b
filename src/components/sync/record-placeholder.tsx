import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useGoBack } from '@/hooks/use-go-back';
import type { QueryStatus } from '@/store/record-selectors';

import { QueryBoundary } from './query-boundary';

interface RecordPlaceholderProps {
  status: QueryStatus;
  onRetry: () => void;
  leading: 'back' | 'close';
}

/** Replaces a record's screen while the record is loading, unreachable or deleted. */
export function RecordPlaceholder({
  status,
  onRetry,
  leading,
}: RecordPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen header={<StackHeader leading={leading} />}>
      <QueryBoundary status={status} onRetry={onRetry}>
        <EmptyState
          icon="trash-outline"
          title={t('sync.deleted.title')}
          message={t('sync.deleted.message')}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      </QueryBoundary>
    </Screen>
  );
}
