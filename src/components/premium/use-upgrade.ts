import { useNavigation, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/toast-host';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { BillingStatus } from '@/services/billing/billing';
import {
  type UpgradeFailure,
  type UpgradeMethod,
  upgradePlan,
} from '@/store/account/premium-thunks';
import { selectIsOnline } from '@/store/session-slice';

import { useBillingStatus } from './use-billing-status';

export type UpgradeNotice = UpgradeFailure | 'offline';

interface Upgrade {
  /** Null until the store answers. */
  billingStatus: BillingStatus | null;
  runningMethod: UpgradeMethod | null;
  notice: UpgradeNotice | null;
  isAvailable: boolean;
  /** Returns to Chat on success. */
  startUpgrade: (method: UpgradeMethod) => Promise<void>;
}

export function useUpgrade(): Upgrade {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const router = useRouter();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const billingStatus = useBillingStatus();
  const [runningMethod, setRunningMethod] = useState<UpgradeMethod | null>(null);
  const [failure, setFailure] = useState<UpgradeFailure | null>(null);

  async function startUpgrade(method: UpgradeMethod): Promise<void> {
    setFailure(null);
    setRunningMethod(method);
    const result = await dispatch(upgradePlan(method));
    setRunningMethod(null);
    if (result !== 'upgraded') return setFailure(result);
    haptics.playSuccess();
    showToast({ message: t('settings.premium.upgraded') });
    if (navigation.isFocused()) router.dismissTo('/');
  }

  function getNotice(): UpgradeNotice | null {
    if (!isOnline) return 'offline';
    return billingStatus?.isAvailable === false ? 'unavailable' : failure;
  }

  const isAvailable = isOnline && billingStatus?.isAvailable === true;
  return { billingStatus, runningMethod, notice: getNotice(), isAvailable, startUpgrade };
}
