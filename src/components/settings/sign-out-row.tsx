import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ListRow } from '@/components/ui/list-row';
import { useConfirmation } from '@/components/ui/use-confirmation';
import { COLORS } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { signOut } from '@/store/account/session-thunks';
import { selectFirstPhotoKey } from '@/store/photos/photos-slice';
import { selectPendingBatchCount } from '@/store/queue/queue-slice';
import { selectPendingUploads, selectRecordingPhase } from '@/store/recording/recording-slice';
import type { RootState } from '@/store/root-reducer';

function selectHasUnsentData(state: RootState): boolean {
  return (
    selectPendingBatchCount(state) > 0 ||
    selectFirstPhotoKey(state, 'queued') !== null ||
    Object.keys(selectPendingUploads(state)).length > 0
  );
}

function SignOutWarnings(): ReactElement {
  const { t } = useTranslation();
  const recordingPhase = useAppSelector(selectRecordingPhase);
  const hasUnsentData = useAppSelector(selectHasUnsentData);
  return (
    <>
      {recordingPhase !== 'idle' && (
        <Banner icon="mic-outline" title={t('settings.signOut.recording')} />
      )}
      {hasUnsentData && <Banner icon="cloud-upload-outline" title={t('settings.signOut.unsent')} />}
    </>
  );
}

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings.signOut' });
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function handlePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'log-out-outline',
      title: t('title'),
      message: t('message'),
      content: <SignOutWarnings />,
      confirmLabel: t('action'),
    });
    if (!isConfirmed) return;
    setIsSigningOut(true);
    await dispatch(signOut());
  }

  return (
    <ListRow
      icon="log-out-outline"
      label={t('action')}
      accessory={
        isSigningOut && <ActivityIndicator aria-label={t('action')} color={COLORS.accent} />
      }
      onPress={isSigningOut ? undefined : handlePress}
    />
  );
}
