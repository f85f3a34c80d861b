import type { Services } from '@/services/services';
import { StoredValue } from '@/services/stored-value';
import { type Language, languageSchema } from '@core/records/fields';

import { i18n } from './i18n';

function getStoredLanguage({ storage }: Services): StoredValue<Language> {
  return new StoredValue(storage, 'language', languageSchema);
}

/** Applies the language last used on this phone, or on the first launch the phone's own. */
export async function restoreLanguage(services: Services): Promise<void> {
  const storedLanguage = await getStoredLanguage(services).read();
  await i18n.changeLanguage(storedLanguage ?? services.device.getLanguage());
}

/** Changes the UI's language and stores it for the screens that have no profile to read it from. */
export function changeLanguage(services: Services, language: Language): void {
  void i18n.changeLanguage(language);
  void getStoredLanguage(services).write(language);
}
