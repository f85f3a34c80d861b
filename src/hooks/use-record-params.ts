import { useLocalSearchParams } from 'expo-router';

import { idSchema, type LocalDate, localDateSchema } from '@core/records/fields';

/** The route's `id` and `date`. A link can hold anything, so a malformed value counts as absent. */
export function useRecordParams(): { id: string | undefined; date: LocalDate | undefined } {
  const params = useLocalSearchParams();
  return {
    id: idSchema.safeParse(params.id).data,
    date: localDateSchema.safeParse(params.date).data,
  };
}
