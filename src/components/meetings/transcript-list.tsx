import { type ReactElement, useMemo } from 'react';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';

import { QueryBoundary } from '@/components/sync/query-boundary';
import { AppText } from '@/components/ui/app-text';
import { GUTTER } from '@/constants/theme';
import { useRecordQuery } from '@/hooks/use-record-query';
import { formatElapsedTime } from '@core/formatting/elapsed-time';
import { buildTranscriptQuery } from '@core/queries/meetings';
import type { TranscriptLine } from '@core/records/meeting';

import { EmptyTab } from './meeting-tabs';
import { TabPanel } from './tab-panel';

function renderLine({ item: line }: ListRenderItemInfo<TranscriptLine>): ReactElement {
  return (
    <View className="flex-row items-baseline gap-3 pb-4">
      <AppText
        variant="badge"
        color="accent"
        className="min-w-9"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {formatElapsedTime(line.startSec)}
      </AppText>
      <AppText selectable variant="input" className="flex-1">
        {line.text}
      </AppText>
    </View>
  );
}

export function TranscriptList({ meetingId }: { meetingId: string }): ReactElement {
  const { records: segments, status, retry } = useRecordQuery(buildTranscriptQuery(meetingId));
  const lines = useMemo(() => segments.flatMap((segment) => segment.lines), [segments]);

  if (status !== 'ready' || lines.length === 0) {
    return (
      <TabPanel>
        <QueryBoundary status={status} onRetry={retry}>
          <EmptyTab tab="transcript" />
        </QueryBoundary>
      </TabPanel>
    );
  }
  return (
    <FlatList data={lines} renderItem={renderLine} contentContainerStyle={{ padding: GUTTER }} />
  );
}
