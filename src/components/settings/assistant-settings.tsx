import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useProfile } from '@/hooks/use-profile';
import { useAppDispatch } from '@/hooks/use-store';
import { updateProfile } from '@/store/account/profile-thunks';

export function AssistantSettings(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const openNames = (): void => router.navigate('/settings/names');

  return (
    <ListGroup>
      <ListRow
        icon="chatbubble-outline"
        label={t('settings.assistantName')}
        value={profile.assistantName}
        onPress={openNames}
      />
      <ListRow
        icon="person-outline"
        label={t('settings.userCallName')}
        value={profile.userCallName}
        onPress={openNames}
      />
      <SwitchRow
        icon="volume-medium-outline"
        label={t('settings.readRepliesAloud')}
        value={profile.readRepliesAloud}
        onChange={(readRepliesAloud) => dispatch(updateProfile({ readRepliesAloud }))}
      />
      <SwitchRow
        icon="create-outline"
        label={t('settings.reviewBeforeSending')}
        value={profile.reviewBeforeSending}
        onChange={(reviewBeforeSending) => dispatch(updateProfile({ reviewBeforeSending }))}
      />
    </ListGroup>
  );
}
