import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';

/** A longer transcript starts collapsed, so that it does not push the photos out of view. */
const MAX_EXPANDED_LENGTH = 280;

export function OriginalTranscript({ rawText }: { rawText: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(rawText.length <= MAX_EXPANDED_LENGTH);
  return (
    <Card>
      <Pressable
        role="button"
        aria-label={t('diary.editor.original')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-2 px-4 active:opacity-60"
      >
        <Icon name="mic-outline" size={18} color="diary" />
        <AppText variant="bodyStrong" className="flex-1">
          {t('diary.editor.original')}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />
      </Pressable>
      {isExpanded && (
        <AppText selectable color="textMuted" className="px-4 pb-4">
          {rawText}
        </AppText>
      )}
    </Card>
  );
}
