import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Card } from '@/components/ui/card';
import { CardSummary } from '@/components/ui/card-summary';
import { RECORD_APPEARANCE } from '@/constants/record-appearance';
import { ANIMATION_DURATION_MS } from '@/constants/theme';
import type { ActionPreview } from '@core/assistant/preview-actions';

import { useRecordDescription } from './use-record-description';

const ACTION_ICONS = {
  create: 'add',
  update: 'create-outline',
  complete: 'checkmark',
  delete: 'trash-outline',
  query: 'search',
} as const;

export function PreviewCard({ preview }: { preview: ActionPreview }): ReactElement {
  const { t } = useTranslation();
  const describeRecord = useRecordDescription();
  const { type, action, title, record } = preview;
  const appearance = type && RECORD_APPEARANCE[type];
  const color = appearance?.color ?? 'accent';
  const icon = appearance && action === 'create' ? appearance.icon : ACTION_ICONS[action];
  const actionText = t(`chat.preview.${type === 'image' ? type : action}`);
  const pendingDescription = title ? { title, subtitle: actionText } : { title: actionText };

  return (
    <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)}>
      <Card tint={color} className="border-dashed px-3 py-2.5">
        <CardSummary
          icon={icon}
          color={color}
          {...(record ? describeRecord(record) : pendingDescription)}
        />
      </Card>
    </Animated.View>
  );
}
