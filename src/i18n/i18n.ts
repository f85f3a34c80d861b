import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { appendParticle } from '@core/assistant/reply/korean-particles';
import { appendHonorific } from '@core/formatting/korean-honorific';

import * as en from './en';
import * as ko from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Hermes has no Intl.PluralRules, so Korean plurals define both `_one` and `_other`.
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, ko: { translation: { ...ko } } },
  lng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

// Korean strings name these as in `{{assistantName, subject}}`.
i18n.services.formatter?.add('honorific', appendHonorific);
i18n.services.formatter?.add('subject', (name: string) => appendParticle(name, '이/가'));
i18n.services.formatter?.add('copula', (name: string) => appendParticle(name, '이에요/예요'));
