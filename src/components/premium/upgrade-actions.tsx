import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import type { ColorName } from '@/constants/theme';

import { type UpgradeNotice, useUpgrade } from './use-upgrade';

const NOTICE_APPEARANCES: Record<UpgradeNotice, { icon: IconName; color: ColorName }> = {
  offline: { icon: 'cloud-offline-outline', color: 'reminder' },
  pending: { icon: 'hourglass-outline', color: 'reminder' },
  unverified: { icon: 'hourglass-outline', color: 'reminder' },
  cancelled: { icon: 'information-circle-outline', color: 'textMuted' },
  unavailable: { icon: 'information-circle-outline', color: 'textMuted' },
  notFound: { icon: 'information-circle-outline', color: 'textMuted' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
  alreadyRedeemed: { icon: 'alert-circle-outline', color: 'danger' },
  rejected: { icon: 'alert-circle-outline', color: 'danger' },
};

/** The price, the purchase and restore buttons, and the outcome of the last attempt. */
export function UpgradeActions(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings.premium' });
  const { billingStatus, runningMethod, notice, isAvailable, startUpgrade } = useUpgrade();
  return (
    <>
      {notice !== null && (
        <Banner
          {...NOTICE_APPEARANCES[notice]}
          title={t(`notices.${notice}.title`)}
          message={t(`notices.${notice}.message`)}
        />
      )}
      {billingStatus?.isAvailable === true && (
        <View className="items-center">
          <AppText variant="title">{t('price', { price: billingStatus.monthlyPrice })}</AppText>
          <AppText variant="caption" color="textMuted" className="text-center">
            {t('terms')}
          </AppText>
        </View>
      )}
      <Button
        label={t('upgrade')}
        isLoading={billingStatus === null || runningMethod === 'purchase'}
        isDisabled={!isAvailable || runningMethod === 'restore'}
        onPress={() => startUpgrade('purchase')}
      />
      <Button
        variant="text"
        className="-my-2"
        label={t('restore')}
        isLoading={runningMethod === 'restore'}
        isDisabled={!isAvailable || runningMethod === 'purchase'}
        onPress={() => startUpgrade('restore')}
      />
    </>
  );
}
