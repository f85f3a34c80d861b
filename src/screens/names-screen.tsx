import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameFields } from '@/components/account/name-fields';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useToast } from '@/components/ui/toast-host';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useProfile } from '@/hooks/use-profile';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useAppDispatch } from '@/hooks/use-store';
import { updateProfile } from '@/store/account/profile-thunks';
import { profileNamesSchema } from '@core/records/user-profile';

export function NamesScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { assistantName, userCallName } = useProfile();
  const form = useSchemaForm(profileNamesSchema, { assistantName, userCallName });
  const closeScreen = useDiscardGuard(form.formState.isDirty);

  const saveNames = form.handleSubmit(async (names) => {
    await dispatch(updateProfile(names));
    showToast({ message: t('settings.names.saved') });
    closeScreen();
  });

  return (
    <Screen
      header={<StackHeader title={t('settings.names.title')} />}
      footer={<Button label={t('common.save')} onPress={saveNames} />}
    >
      <NameFields form={form} onSubmit={saveNames} />
    </Screen>
  );
}
