import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ToneName} from '../../config/tokens';
import {type Ability, can} from '../../domain/permissions';
import {useMe} from '../../hooks/useTeam';
import type texts from '../../i18n/locales/hu/settings.json';
import type {IconName} from '../common/Icon';
import {Section} from '../common/Section';
import {SettingsRow} from '../common/SettingsRow';

type Subject = keyof typeof texts.rows;
type GroupName = keyof typeof texts.groups;
type Entry = [subject: Subject, icon: IconName, needs: Ability];

const GROUPS: Record<GroupName, {tone: ToneName; entries: Entry[]}> = {
  salon: {
    tone: 'accent',
    entries: [
      ['Services', 'format-list-bulleted', 'manageSettings'],
      ['OpeningHours', 'clock-outline', 'manageSettings'],
      ['ExceptionDays', 'calendar-star', 'recordExceptionDays'],
      ['SalonProfile', 'storefront-outline', 'manageSettings'],
    ],
  },
  online: {
    tone: 'info',
    entries: [
      ['PublicPage', 'qrcode', 'work'],
      ['BookingSettings', 'calendar-check-outline', 'manageSettings'],
      ['Messages', 'message-text-outline', 'manageSettings'],
    ],
  },
  work: {
    tone: 'violet',
    entries: [
      ['Rota', 'calendar-account-outline', 'work'],
      ['Team', 'account-group-outline', 'manageTeam'],
    ],
  },
  data: {
    tone: 'warning',
    entries: [
      ['ClientImport', 'tray-arrow-down', 'manageClients'],
      ['DataExport', 'tray-arrow-up', 'ownSalon'],
    ],
  },
  personal: {
    tone: 'accent',
    entries: [['Account', 'account-circle-outline', 'work']],
  },
  help: {
    tone: 'neutral',
    entries: [
      ['Help', 'help-circle-outline', 'work'],
      ['Privacy', 'shield-check-outline', 'work'],
      ['About', 'information-outline', 'work'],
    ],
  },
};

type Props = {
  name: GroupName;
  /** Said in place of a row's usual hint. */
  hints?: Partial<Record<Subject, string | false>>;
  children?: ReactNode;
};

/** The rows of a group that the member may open; nothing if there are none. */
export function SettingsGroup({name, hints = {}, children}: Props) {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const me = useMe();
  const {tone, entries} = GROUPS[name];
  const allowed = entries.filter(([, , needs]) => can(me, needs));
  if (allowed.length === 0) return null;
  return (
    <Section title={t(`groups.${name}`)}>
      {children}
      {allowed.map(([subject, icon]) => (
        <SettingsRow
          key={subject}
          icon={icon}
          tone={tone}
          title={t(`rows.${subject}.title`)}
          hint={hints[subject] || t(`rows.${subject}.hint`)}
          onPress={() => navigation.navigate(subject)}
        />
      ))}
    </Section>
  );
}
