import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { COLORS } from '@/constants/theme';
import type { QueryStatus } from '@/store/record-selectors';
import { AGENDA_KINDS } from '@core/scheduling/agenda';

import { KindDot } from './kind-dot';

interface MonthLegendProps {
  status: QueryStatus;
  onRetry: () => void;
}

/** Explains the month's dots, or why they may be missing. */
export function MonthLegend({ status, onRetry }: MonthLegendProps): ReactElement {
  const { t } = useTranslation();

  if (status === 'loading') {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={COLORS.textMuted}
        className="h-6"
      />
    );
  }
  if (status !== 'ready') {
    const actions = status === 'error' ? [{ label: t('common.retry'), onPress: onRetry }] : [];
    return (
      <Banner
        icon="alert-circle-outline"
        color="accent"
        title={t(`calendar.monthStatus.${status}`)}
        actions={actions}
      />
    );
  }
  return (
    <View aria-hidden className="min-h-6 flex-row flex-wrap items-center justify-center gap-x-4">
      {AGENDA_KINDS.map((kind) => (
        <View key={kind} className="flex-row items-center gap-1.5">
          <KindDot kind={kind} />
          <AppText variant="caption" color="textMuted">
            {t(`calendar.kinds.${kind}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
