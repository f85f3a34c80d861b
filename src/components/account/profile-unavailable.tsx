import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useAppDispatch } from '@/hooks/use-store';
import { signOut } from '@/store/account/session-thunks';

interface ProfileUnavailableProps {
  status: 'uncached' | 'error';
  onRetry: () => void;
}

export function ProfileUnavailable({ status, onRetry }: ProfileUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = status === 'uncached';
  return (
    <Screen
      footer={
        <Button
          variant="text"
          label={t('settings.signOut.action')}
          onPress={() => dispatch(signOut())}
        />
      }
    >
      <EmptyState
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={t(isOffline ? 'common.offline' : 'account.profileUnavailable.title')}
        message={t(`account.profileUnavailable.${status}`)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}
