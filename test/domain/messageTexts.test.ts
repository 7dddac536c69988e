import {maxBy} from 'es-toolkit';
import {translate} from '../../functions/src/translate';
import {formatStart} from '../../src/domain/diary/describe';
import {currentItems} from '../../src/domain/messages/inbox';
import {countSegments, foldForSms} from '../../src/domain/messages/sms';
import {guestText} from '../../src/domain/messages/texts';
import {USUAL_MESSAGE_KINDS} from '../../src/domain/model/notification';
import {datesIn, DAY_MS} from '../../src/domain/time';
import inbox from '../../src/i18n/locales/hu/inbox.json';

const t = translate('messages');

const name = 'Őszirózsa Műkörömstúdiók';
const base = 'https://idopont.szalonka.co.hu';
const longest = maxBy(
  datesIn({from: '2027-01-01', to: '2027-12-31'}).map(date => ({
    date,
    time: '10:45',
  })),
  booking => formatStart(booking).length,
);

const textOf = (topic, salon = {}) =>
  guestText(t, topic, {
    salon: {name, settings: {smsAccents: false}, ...salon},
    booking: longest,
    link: `${base}/f/${'_-'.repeat(8)}`,
  });

test('every text fits one segment, with the longest name, address and date', () => {
  expect([name.length, base.length]).toEqual([24, 30]);
  const values = {
    salon: name,
    code: '123456',
    link: `${base}/app/`,
    when: formatStart(longest),
  };
  const texts = [
    ...[...USUAL_MESSAGE_KINDS, 'unconfirm'].flatMap(kind =>
      [1, 52].map(occurrences => textOf({kind, occurrences})),
    ),
    ...[
      t('signInCode', values),
      t('guestCode', values),
      translate('team')('invitation.text', values),
      ...Object.values(inbox.titles).map(title =>
        t('alert', {...values, title}),
      ),
    ].map(foldForSms),
  ];
  expect(texts.filter(text => text.includes('{{'))).toEqual([]);
  expect(texts.filter(text => countSegments(text) !== 1)).toEqual([]);
});

test('with every accent a text is as written, and costs more', () => {
  const topic = {kind: 'confirm', occurrences: 1};
  const text = textOf(topic, {settings: {smsAccents: true}});
  expect(text).toContain(`${name}: Időpontodat visszaigazoltuk`);
  expect(countSegments(text)).toBe(3);
});

test.each([
  ['árvíztűrő tükörfúrógép', 'arviztürö tükörfurogép'],
  ['ÁRVÍZTŰRŐ TÜKÖRFÚRÓGÉP', 'ARVIZTÜRÖ TÜKÖRFUROGÉP'],
  ['„Tincs” – Haj\u00a0& Smink’s', '"Tincs" - Haj & Smink\'s'],
  ['💅 Šárka ✨ Nails 💇‍♀️: szia', 'Sarka Nails: szia'],
  ['𝓑𝓮𝓵𝓵𝓪', 'Bella'],
  ['Краса', 'Краса'],
])('%s is folded to %s', (written, folded) => {
  expect(foldForSms(written)).toBe(folded);
});

test.each(['{{link}}', '$t(lapsed)', "$& $' <b>"])(
  'a salon called %s is only text',
  name => {
    const topic = {kind: 'reminder', occurrences: 1};
    expect(textOf(topic, {name})).toBe(name + textOf(topic, {name: ''}));
  },
);

test('the inbox shows thirty days, newest first', () => {
  const items = [5, 0, 31, 29].map(age => ({age, createdAt: -age * DAY_MS}));
  expect(currentItems(items, 0).map(({age}) => age)).toEqual([0, 5, 29]);
});
