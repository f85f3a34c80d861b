import { useTranslation } from 'react-i18next';

import { type Language, languageSchema } from '@core/records/fields';

/** The language of the UI, which also exists before there is a profile. */
export function useLanguage(): Language {
  return languageSchema.parse(useTranslation().i18n.language);
}
