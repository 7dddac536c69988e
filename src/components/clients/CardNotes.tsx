import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ToneName} from '../../config/tokens';
import {formatDate} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import type {Client} from '../../domain/model/client';
import type {IconName} from '../../types/icon';
import {Banner} from '../common/Banner';
import {Card} from '../common/Card';
import {IconDisc} from '../common/IconDisc';
import {Row} from '../common/Row';
import {Text} from '../common/Text';

const TEXTS = [
  {field: 'preferences', icon: 'heart-outline'},
  {field: 'notes', icon: 'note-text-outline'},
] as const;

type NoteProps = {icon: IconName; tone?: ToneName; label: string; text: string};

function Note({icon, tone, label, text}: NoteProps) {
  return (
    <Row gap="md" align="flex-start">
      <IconDisc icon={icon} tone={tone} size={32} />
      <View style={styles.texts}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </View>
    </Row>
  );
}

export function CardNotes({client}: {client: Client}) {
  const {t} = useTranslation('clients');
  const written = TEXTS.filter(({field}) => client[field]);
  return (
    <>
      {client.warning ? (
        <Banner tone="danger" icon="alert" title={client.warning} />
      ) : null}
      {written.length > 0 && (
        <Card>
          {written.map(({field, icon}) => (
            <Note
              key={field}
              icon={icon}
              label={t(`fields.${field}`)}
              text={client[field]}
            />
          ))}
        </Card>
      )}
    </>
  );
}

/** Repeats the latest formula at the top, as a phone shows the history far down. */
export function LastFormula({bookings}: {bookings: readonly Booking[]}) {
  const {t} = useTranslation('clients');
  const latest = bookings.find(({formula}) => formula);
  if (!latest) return null;
  return (
    <Card tone="violet">
      <Note
        icon="flask-outline"
        tone="violet"
        label={t('card.lastFormula', {date: formatDate(latest.date, 'date')})}
        text={latest.formula}
      />
    </Card>
  );
}

const styles = StyleSheet.create({texts: {flex: 1}});
