import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

const refinementParamsSchema = z.object({
  reason: z.enum(['endBeforeStart', 'timePassed', 'emptyEntry']),
});

/**
 * A form validated by `schema`, with its errors in the user's language. A refinement names its
 * message with `params: { reason }`.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();

  function translateIssue(issue: z.core.$ZodRawIssue): string {
    if (issue.code === 'too_big')
      return t('common.validation.tooLong', { maximum: Number(issue.maximum) });
    if (issue.code === 'custom')
      return t(`common.validation.${refinementParamsSchema.parse(issue.params).reason}`);
    return t('common.validation.required');
  }

  return useForm({ defaultValues, resolver: zodResolver(schema, { error: translateIssue }) });
}
