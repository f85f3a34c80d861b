import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns';
import { randomUUID } from 'expo-crypto';

import { i18n } from '@/i18n/i18n';
import type { Billing } from '@/services/billing/billing';

import { buildFakeReceipt } from './fake-receipt';

const RECEIPT_STORAGE_KEY = 'fakeBilling.receipt';
const UNSUCCESSFUL_OUTCOMES = ['pending', 'cancelled', 'failed', 'unavailable'] as const;

interface FakeBillingOptions {
  /** A purchase succeeds unless this returns one of `UNSUCCESSFUL_OUTCOMES`. */
  getOutcome?: () => string | null;
  showMessage: (message: string) => void;
}

/** An app store that charges nothing and keeps its latest receipt on the device. */
export function createFakeBilling({ getOutcome, showMessage }: FakeBillingOptions): Billing {
  return {
    async getStatus() {
      if (getOutcome?.() === 'unavailable') return { isAvailable: false };
      return {
        isAvailable: true,
        monthlyPrice: i18n.language === 'ko' ? '₩6,600 (예시)' : '$4.99 (sample)',
        receipt: await AsyncStorage.getItem(RECEIPT_STORAGE_KEY),
      };
    },
    async purchase() {
      const status = UNSUCCESSFUL_OUTCOMES.find((outcome) => outcome === getOutcome?.());
      if (status) return { status };
      const receipt = buildFakeReceipt({
        subscriptionId: randomUUID(),
        expiresAt: addMonths(new Date(), 1).toISOString(),
      });
      await AsyncStorage.setItem(RECEIPT_STORAGE_KEY, receipt);
      return { status: 'purchased', receipt };
    },
    async restore() {
      const receipt = await AsyncStorage.getItem(RECEIPT_STORAGE_KEY);
      return receipt ? { status: 'purchased', receipt } : { status: 'notFound' };
    },
    openSubscriptionSettings: () =>
      showMessage('With a real store, this opens its subscription page.'),
  };
}
