import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { SheetTitle } from '@/components/ui/sheet-title';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { titleSchema } from '@core/records/fields';

const renameSchema = z.object({ title: titleSchema });

interface RenameSheetProps {
  title: string;
  onSave: (title: string) => void;
}

export function RenameSheet({ title, onSave }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(renameSchema, { title });
  const submitForm = handleSubmit((values) => onSave(values.title));
  return (
    <>
      <SheetTitle title={t('meetings.rename.label')} />
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="title"
        label={t('meetings.titleLabel')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </>
  );
}
