import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { type Mood, MOODS } from '@core/records/diary-entry';

import { AppText } from './app-text';
import { MoodFace } from './mood-face';

interface MoodPickerProps {
  value: Mood | null;
  /** Pressing the selected face clears the mood. */
  onChange: (mood: Mood | null) => void;
  faceSize?: number;
}

export function MoodPicker({ value, onChange, faceSize = 52 }: MoodPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('common.mood')} className="flex-row justify-between">
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        const label = t(`common.moods.${mood}`);
        return (
          <Pressable
            key={mood}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : mood)}
            className="min-w-11 items-center gap-1.5 active:opacity-60"
          >
            <MoodFace mood={mood} size={faceSize} isMuted={!isSelected} />
            <AppText variant="badge" color={isSelected ? 'text' : 'textMuted'}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
