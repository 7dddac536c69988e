import 'i18next';
import type {hu} from '../i18n/locales/hu';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof hu;
  }
}
