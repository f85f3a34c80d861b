import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { MoodFace } from '@/components/ui/mood-face';
import { RECORD_APPEARANCE } from '@/constants/record-appearance';
import type { Mood } from '@core/records/diary-entry';

const ICON_SIZE = 28;

export function DiaryEntryIcon({ mood }: { mood: Mood | null }): ReactElement {
  if (mood === null) return <IconTile {...RECORD_APPEARANCE.diary} size={ICON_SIZE} />;
  return <MoodFace mood={mood} size={ICON_SIZE} />;
}
