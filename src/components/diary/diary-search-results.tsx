import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { usePagedRecordQuery } from '@/hooks/use-paged-record-query';
import { type DiarySearch, matchesSearchTerms } from '@core/diary/diary-search';
import { buildDiarySearchQuery, DIARY_PAGE_SIZE } from '@core/queries/diary';

import { DiaryList } from './diary-list';

/** About one screenful. */
const MIN_MATCH_COUNT = 5;

export function DiarySearchResults({ search }: { search: DiarySearch }): ReactElement {
  const { t } = useTranslation();
  const { records, pageStatus, hasMore, loadMore, retry } = usePagedRecordQuery(
    (limit) => buildDiarySearchQuery(search.queryToken, limit),
    DIARY_PAGE_SIZE,
  );
  const matches = useMemo(
    () => records.filter((entry) => matchesSearchTerms(entry, search.terms)),
    [records, search],
  );

  // The server filters by one token, so a page can hold no entry that has all the others.
  const [requiredCount, setRequiredCount] = useState(MIN_MATCH_COUNT);
  const needsNextPage = pageStatus === 'ready' && hasMore && matches.length < requiredCount;
  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, loadMore]);

  return (
    <DiaryList
      items={matches}
      searchTerms={search.terms}
      status={needsNextPage ? 'loading' : pageStatus}
      onRetry={retry}
      onEndReached={() => setRequiredCount(matches.length + MIN_MATCH_COUNT)}
      emptyState={
        <EmptyState
          icon="search-outline"
          title={t('diary.search.emptyTitle')}
          message={t('diary.search.emptyMessage')}
        />
      }
    />
  );
}
