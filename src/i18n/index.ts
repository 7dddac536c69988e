import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {hu} from './locales/hu';

/**
 * Hungarian nouns stay singular after a number, so no key has plural forms and
 * nothing depends on Intl.PluralRules, which Hermes lacks.
 */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'hu',
  fallbackLng: false,
  resources: {hu},
  defaultNS: 'common',
  initAsync: false,
  // React escapes what it renders.
  interpolation: {escapeValue: false},
});
