import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ToneName} from '../../config/tokens';
import {useMe} from '../../hooks/team/useTeam';
import type texts from '../../i18n/locales/hu/settings.json';
import {canOpen} from '../../navigation/routes';
import type {IconName} from '../../types/icon';
import {Section} from '../common/Section';
import {SettingsRow} from '../common/SettingsRow';

type Subject = keyof typeof texts.rows;
type GroupName = keyof typeof texts.groups;
type Entry = [subject: Subject, icon: IconName];

const GROUPS: Record<GroupName, {tone: ToneName; entries: Entry[]}> = {
  salon: {
    tone: 'accent',
    entries: [
      ['Services', 'format-list-bulleted'],
      ['OpeningHours', 'clock-outline'],
      ['ExceptionDays', 'calendar-star'],
      ['SalonProfile', 'storefront-outline'],
    ],
  },
  online: {
    tone: 'info',
    entries: [
      ['PublicPage', 'qrcode'],
      ['BookingSettings', 'calendar-check-outline'],
      ['Messages', 'message-text-outline'],
    ],
  },
  work: {
    tone: 'violet',
    entries: [
      ['Rota', 'calendar-account-outline'],
      ['Team', 'account-group-outline'],
    ],
  },
  data: {
    tone: 'warning',
    entries: [
      ['ClientImport', 'tray-arrow-down'],
      ['DataExport', 'tray-arrow-up'],
    ],
  },
  personal: {
    tone: 'accent',
    entries: [['Account', 'account-circle-outline']],
  },
  help: {
    tone: 'neutral',
    entries: [
      ['Help', 'help-circle-outline'],
      ['Privacy', 'shield-check-outline'],
      ['About', 'information-outline'],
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
  const allowed = entries.filter(([subject]) => canOpen(me, subject));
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
