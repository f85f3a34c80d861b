import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSupportRequest } from '@/components/settings/use-support-request';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardSummary } from '@/components/ui/card-summary';
import { EmptyState } from '@/components/ui/empty-state';
import { FormTextField } from '@/components/ui/form-text-field';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useIsPremium } from '@/hooks/use-is-premium';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSession } from '@/hooks/use-session';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsOnline } from '@/store/session-slice';
import { contactSupportRequestSchema } from '@core/api/account';
import type { ApiErrorCode } from '@core/api/errors';

const supportFormSchema = contactSupportRequestSchema.pick({ body: true });

function FailureBanner({ code }: { code: ApiErrorCode }): ReactElement {
  const { t } = useTranslation();
  const reason = code === 'resource-exhausted' ? 'limitReached' : 'failed';
  return (
    <Banner
      icon="alert-circle-outline"
      color="danger"
      title={t(`settings.support.${reason}.title`)}
      message={t(`settings.support.${reason}.message`)}
    />
  );
}

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useSession();
  const isPremium = useIsPremium();
  const isOnline = useAppSelector(selectIsOnline);
  const { result, sendRequest } = useSupportRequest();
  const { control, formState, handleSubmit } = useSchemaForm(supportFormSchema, { body: '' });
  const closeScreen = useDiscardGuard(formState.isDirty && !result?.ok);

  const tier = isPremium ? 'priority' : 'standard';
  const header = <StackHeader title={t(`settings.support.${tier}.title`)} />;
  const replyAddress = t('settings.support.replyAddress', { email });

  if (result?.ok) {
    const title = t(
      result.data.priority ? 'settings.support.sent.priorityTitle' : 'settings.support.sent.title',
    );
    return (
      <Screen header={header} footer={<Button label={t('common.confirm')} onPress={closeScreen} />}>
        <EmptyState icon="checkmark-done" title={title} message={replyAddress} />
      </Screen>
    );
  }

  const footer = (
    <>
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          title={t('common.offline')}
          message={t('settings.support.offline')}
        />
      )}
      {isOnline && result !== null && <FailureBanner code={result.code} />}
      <Button
        label={t('settings.support.send')}
        isLoading={formState.isSubmitting}
        isDisabled={!isOnline}
        onPress={handleSubmit(sendRequest)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Card tint={isPremium ? 'accent' : undefined} className="p-4">
        <CardSummary
          icon={isPremium ? 'flash' : 'help-buoy-outline'}
          title={t(`settings.support.${tier}.summary`)}
          subtitle={replyAddress}
        />
      </Card>
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t('settings.support.body')}
        placeholder={t('settings.support.placeholder')}
        style={{ minHeight: 200 }}
      />
    </Screen>
  );
}
