import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionSummary } from '@/components/settings/deletion-summary';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useConfirmation } from '@/components/ui/use-confirmation';
import { useSession } from '@/hooks/use-session';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { deleteAccount } from '@/store/account/session-thunks';
import { selectIsOnline } from '@/store/session-slice';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useSession();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const isOnline = useAppSelector(selectIsOnline);
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t('settings.deleteAccount.confirmation.title'),
      message: t('settings.deleteAccount.confirmation.message', { email }),
      confirmLabel: t('settings.deleteAccount.confirmation.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setStatus('deleting');
    const isDeleted = await dispatch(deleteAccount());
    if (!isDeleted) setStatus('failed');
  }

  const footer = (
    <>
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          title={t('common.offline')}
          message={t('settings.deleteAccount.offline')}
        />
      )}
      {isOnline && status === 'failed' && (
        <Banner
          icon="alert-circle-outline"
          color="danger"
          title={t('settings.deleteAccount.failed.title')}
          message={t('settings.deleteAccount.failed.message')}
        />
      )}
      <Button
        variant="danger"
        label={t('settings.deleteAccount.action')}
        isLoading={status === 'deleting'}
        isDisabled={!isOnline}
        onPress={handleDelete}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('settings.deleteAccount.title')} />} footer={footer}>
      <DeletionSummary />
    </Screen>
  );
}
