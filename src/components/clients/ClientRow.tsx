import {upperFirst} from 'es-toolkit';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../config/tokens';
import {isOverdue, nextBookedDate} from '../../domain/clients/segments';
import type {Client} from '../../domain/model/client';
import {formatPhone} from '../../domain/phones';
import type {LocalDate} from '../../domain/time';
import {comingDay, timeSince} from '../../utils/cardTexts';
import {Avatar} from '../common/Avatar';
import {Card} from '../common/Card';
import {IconLine} from '../common/IconLine';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';

type Props = {
  client: Client;
  today: LocalDate;
  onPress: (client: Client) => void;
  /** Sits beside the pressable part, so it may be a control. */
  renderEnd: (client: Client) => ReactNode;
};

function Standing({client, today}: Pick<Props, 'client' | 'today'>) {
  const {t} = useTranslation('clients');
  const next = nextBookedDate(client, today);
  const last = client.visitDates.at(-1);
  const isMissed = isOverdue(client, today);
  return (
    <Row wrap style={styles.standing}>
      {next ? (
        <Text variant="label" tone="info">
          {t('list.next', {when: comingDay(next, today, 'short')})}
        </Text>
      ) : null}
      {last && !next ? (
        <Text variant="label" tone={isMissed ? 'warning' : 'muted'}>
          {t(isMissed ? 'list.overdue' : 'list.lastVisit', {
            when: timeSince(last, today),
          })}
        </Text>
      ) : null}
      {client.noShows > 0 && (
        <Text variant="label" tone="danger">
          {t('list.noShows', {n: client.noShows})}
        </Text>
      )}
    </Row>
  );
}

export const ClientRow = memo(function ClientRow({
  client,
  today,
  onPress,
  renderEnd,
}: Props) {
  const {t} = useTranslation('clients');
  const {id, fullName, phone, warning} = client;
  return (
    <Card
      compact
      testID={`client-${id}`}
      style={styles.card}
      contentStyle={styles.content}>
      <Touchable onPress={() => onPress(client)} style={styles.target}>
        <Avatar name={fullName} size={44} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {fullName}
          </Text>
          <Text variant="hint" tone="muted">
            {phone ? formatPhone(phone) : upperFirst(t('noPhone'))}
          </Text>
          <Standing client={client} today={today} />
          <IconLine icon="alert" tone="danger" text={warning} lines={1} />
        </View>
      </Touchable>
      {renderEnd(client)}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexGrow: 1, margin: spacing.xs},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: spacing.md,
  },
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.compact,
    outlineOffset: -2,
  },
  texts: {flex: 1},
  standing: {rowGap: 0},
});
