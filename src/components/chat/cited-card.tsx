import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, PressableCard } from '@/components/ui/card';
import { CardSummary } from '@/components/ui/card-summary';
import { Icon } from '@/components/ui/icon';
import { RECORD_APPEARANCE } from '@/constants/record-appearance';
import { joinLabels } from '@/i18n/join-parts';

import { type CardRef, useCardRecord } from './use-card-record';

/** A record that an answer draws on. */
export function CitedCard({ cardRef }: { cardRef: CardRef }): ReactElement {
  const { t } = useTranslation();
  const { isDeleted, title, subtitle, openEditor } = useCardRecord(cardRef);
  const { icon, color } = RECORD_APPEARANCE[cardRef.type];

  if (isDeleted) {
    return (
      <Card className="p-4">
        <CardSummary
          icon={icon}
          color="textMuted"
          overline={t('chat.card.deleted')}
          title={title}
        />
      </Card>
    );
  }
  return (
    <PressableCard label={joinLabels(title, subtitle)} onPress={openEditor} className="p-4">
      <CardSummary
        icon={icon}
        color={color}
        title={title}
        subtitle={subtitle}
        accessory={<Icon name="chevron-forward" size={16} color="textMuted" />}
      />
    </PressableCard>
  );
}
