import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { PhotoTile } from '@/components/photos/photo-tile';
import { AppText } from '@/components/ui/app-text';
import { useOpenEditor } from '@/hooks/use-open-editor';
import { formatEntryPreview } from '@/i18n/diary-entry-text';
import type { DiaryEntry } from '@core/records/diary-entry';

import { DiaryEntryIcon } from './diary-entry-icon';

/** A compact entry for a `ListGroup`. It opens the editor. */
export function DiaryEntryRow({ entry }: { entry: DiaryEntry }): ReactElement {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const preview = formatEntryPreview(entry, t);
  const [photoKey] = entry.photoKeys;
  return (
    <Pressable
      role="button"
      aria-label={preview}
      onPress={() => openEditor('diary', { id: entry.id })}
      className="min-h-control flex-row items-center gap-3 px-4 py-3.5 active:bg-surfaceElevated"
    >
      <DiaryEntryIcon mood={entry.mood} />
      <AppText numberOfLines={2} className="flex-1">
        {preview}
      </AppText>
      {photoKey !== undefined && (
        <View className="h-12 w-12">
          <PhotoTile
            photoKey={photoKey}
            label={t('diary.photoCount', { count: entry.photoKeys.length })}
          />
        </View>
      )}
    </Pressable>
  );
}
