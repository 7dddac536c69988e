import {faker} from '@faker-js/faker/locale/hu';
import {range} from 'es-toolkit';

import type {InputOf} from '../../src/domain/operations';
import {type DemoMember, team} from './salon';

const REGULARS_PER_MEMBER = 22;

const WARNINGS = [
  'Latexallergia: csak nitril kesztyű.',
  'Érzékeny bőr, csak illatmentes termék mehet.',
  'Várandós, csak kíméletes kezelés.',
  'Nikkelallergia.',
];

const PREFERENCES = [
  'Hosszú kávé zabtejjel.',
  'Csendben szeret pihenni.',
  'Zöld teát kér, cukor nélkül.',
  'A természetes hatást szereti.',
  'Az ablak melletti helyet kéri.',
];

const NOTES = [
  'A húga ajánlotta a szalont.',
  'Instagramon talált ránk.',
  'Makóról jár be, néha késik a busz.',
  'Céges számlát kér.',
  'Váltott műszakban dolgozik, SMS-ben érhető el.',
];

export type Regular = {
  card: InputOf<'client.create'>;
  serviceIds: string[];
};

const sometimes = (texts: string[], probability: number) =>
  faker.helpers.maybe(() => faker.helpers.arrayElement(texts), {probability});

export const demoPhone = (serial: number) =>
  `+3630555${String(serial).padStart(4, '0')}`;

/** A member's guests, each with what she usually comes for. */
export function regularsOf(member: DemoMember): Regular[] {
  return range(REGULARS_PER_MEMBER).map(index => {
    const serial = 100 * (team.indexOf(member) + 1) + index;
    const serviceIds = [
      ...faker.helpers.arrayElement<readonly string[]>(member.visits),
    ];
    const isMan = serviceIds.includes('mens-cut');
    const firstName = faker.person.firstName(isMan ? 'male' : 'female');
    const card = {
      id: `guest-${serial}`,
      fullName: `${faker.person.lastName()} ${firstName}`,
      phone: demoPhone(serial),
      warning: sometimes(WARNINGS, isMan ? 0 : 0.12) ?? '',
      preferences: sometimes(PREFERENCES, 0.5) ?? '',
      notes: sometimes(NOTES, 0.35) ?? '',
    };
    return {card, serviceIds};
  });
}
