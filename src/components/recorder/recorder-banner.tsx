import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsForegroundOnly, selectRecordingError } from '@/store/recording/recording-slice';

const ERROR_ICONS = {
  'microphone-denied': 'mic-off-outline',
  'storage-full': 'server-outline',
  interrupted: 'pause-circle-outline',
  'save-failed': 'alert-circle-outline',
  failed: 'alert-circle-outline',
} as const;

/** Says why recording stopped or did not start, or that it needs the app to stay open. */
export function RecorderBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const error = useAppSelector(selectRecordingError);
  const isForegroundOnly = useAppSelector(selectIsForegroundOnly);

  if (error) {
    return (
      <Banner
        icon={ERROR_ICONS[error]}
        color={error === 'interrupted' ? 'reminder' : 'danger'}
        title={t(`meetings.recorder.errors.${error}.title`)}
        message={t(`meetings.recorder.errors.${error}.message`)}
        actions={
          error === 'microphone-denied'
            ? [{ label: t('common.openSettings'), onPress: openSystemSettings }]
            : []
        }
      />
    );
  }
  if (!isForegroundOnly) return null;
  return (
    <Banner
      icon="sunny-outline"
      title={t('meetings.recorder.foregroundOnly.title')}
      message={t('meetings.recorder.foregroundOnly.message')}
    />
  );
}
