import {createInstance} from 'i18next';

import {hu} from '../../src/i18n/locales/hu';

const texts = createInstance();

void texts.init({
  lng: 'hu',
  resources: {hu},
  initAsync: false,
  // Messages are plain text, never markup.
  interpolation: {escapeValue: false},
});

export const translate = <Area extends keyof typeof hu>(area: Area) =>
  texts.getFixedT('hu', area);
