import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatMoment, formatStart} from '../../domain/diary/describe';
import type {Booking, HistoryEntry} from '../../domain/model/booking';
import {useMember} from '../../hooks/team/useTeam';
import type {IconName} from '../../types/icon';
import {Card} from '../common/Card';
import {IconDisc} from '../common/IconDisc';
import {Row} from '../common/Row';
import {Section} from '../common/Section';
import {Text} from '../common/Text';
import {statusLook} from './statusLook';

const ICONS: Record<Exclude<HistoryEntry['event'], 'status'>, IconName> = {
  created: 'plus',
  undone: 'undo',
  moved: 'calendar-arrow-right',
  edited: 'pencil-outline',
};

type Props = {booking: Booking};

export function BookingHistory({booking}: Props) {
  const {t} = useTranslation('booking');
  return (
    <Section title={t('history.title')}>
      <Card tone="neutral">
        {booking.history
          .map((entry, index) => (
            <Entry key={index} booking={booking} entry={entry} />
          ))
          .reverse()}
      </Card>
    </Section>
  );
}

function Entry({booking, entry}: Props & {entry: HistoryEntry}) {
  const {t} = useTranslation('booking');
  const {event, by, movedFrom} = entry;
  const actor = useMember(by.kind === 'member' ? by.staffId : undefined);
  const formerMember = useMember(movedFrom?.staffId);
  const look = statusLook(entry.status);

  const titles = {
    created: t(`history.created.${booking.source}`),
    status: look.label,
    undone: t('history.undone', {status: look.label.toLowerCase()}),
    moved: t('history.moved'),
    edited: t('history.edited'),
  };
  const formerPlace =
    movedFrom &&
    compact([
      formatStart(movedFrom),
      movedFrom.staffId !== booking.staffId && formerMember?.name,
    ]);

  return (
    <Row gap="md" align="flex-start">
      <IconDisc
        size={32}
        icon={event === 'status' ? look.icon : ICONS[event]}
        tone={event === 'status' ? look.tone : 'neutral'}
      />
      <View style={styles.texts}>
        <Text variant="strong">{titles[event]}</Text>
        {formerPlace && (
          <Text variant="hint">
            {t('history.movedFrom', {place: formerPlace.join(' · ')})}
          </Text>
        )}
        <Text variant="hint" tone="muted">
          {`${actor?.name ?? t(`history.by.${by.kind}`)} · ${formatMoment(entry.at)}`}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({texts: {flex: 1}});
