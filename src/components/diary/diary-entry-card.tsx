import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoStrip } from '@/components/photos/photo-strip';
import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { useOpenEditor } from '@/hooks/use-open-editor';
import { formatEntryDetails } from '@/i18n/diary-entry-text';
import { joinLabels } from '@/i18n/join-parts';
import type { SearchTerm } from '@core/diary/diary-search';
import type { DiaryEntry } from '@core/records/diary-entry';

import { DiaryEntryIcon } from './diary-entry-icon';
import { SearchExcerpt } from './search-excerpt';

const TIMELINE_LINE_COUNT = 8;
const EXCERPT_LINE_COUNT = 4;

interface DiaryEntryCardProps {
  entry: DiaryEntry;
  title: string;
  searchTerms?: SearchTerm[];
}

export const DiaryEntryCard = memo(function DiaryEntryCard({
  entry,
  title,
  searchTerms,
}: DiaryEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const text = entry.polishedText;

  return (
    <PressableCard
      label={joinLabels(title, formatEntryDetails(entry, t), text)}
      onPress={() => openEditor('diary', { id: entry.id })}
      className="gap-2.5 p-4"
    >
      <View className="flex-row items-center gap-2.5">
        <DiaryEntryIcon mood={entry.mood} />
        <AppText variant="bodyStrong" className="flex-1">
          {title}
        </AppText>
        {entry.rawText !== '' && <Icon name="mic-outline" size={16} color="textMuted" />}
      </View>
      {text !== '' && (
        <AppText numberOfLines={searchTerms ? EXCERPT_LINE_COUNT : TIMELINE_LINE_COUNT}>
          {searchTerms ? <SearchExcerpt text={text} terms={searchTerms} /> : text}
        </AppText>
      )}
      <PhotoStrip photoKeys={entry.photoKeys} />
    </PressableCard>
  );
});
