import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {isOpen} from '../../domain/bookings/status';
import {
  formatDate,
  formatDuration,
  formatHuf,
  formatSpan,
} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import {visitSpan} from '../../domain/schedule/footprint';
import {Card} from '../common/Card';
import {Divider} from '../common/Divider';
import {IconLine} from '../common/IconLine';
import {ListRow} from '../common/ListRow';
import {Row} from '../common/Row';
import {RowText} from '../common/RowText';
import {Tag} from '../common/Tag';
import {Text} from '../common/Text';
import {MemberLabel} from './MemberLabel';
import {PlanButtons} from './PlanButtons';
import {statusLook} from './statusLook';
import {TimingTag} from './TimingTag';

type Props = {booking: Booking};

/** When, with whom, what and for how much. */
export function VisitCard({booking}: Props) {
  const {t} = useTranslation('booking');
  const {source, payment} = booking;
  return (
    <Card tone={statusLook(booking.status).tone}>
      <View>
        <Row wrap justify="space-between">
          <Text variant="display">{formatSpan(visitSpan(booking))}</Text>
          <TimingTag booking={booking} />
        </Row>
        <Row wrap>
          <Text variant="item">{formatDate(booking.date)}</Text>
          <MemberLabel staffId={booking.staffId} />
          {source !== 'staff' && <Tag label={t(`source.${source}`)} />}
          {booking.seriesId !== null && (
            <Tag icon="repeat" label={t('detail.series')} />
          )}
          {!booking.notify && (
            <Tag icon="message-off-outline" label={t('detail.noTexts')} />
          )}
        </Row>
      </View>
      <IconLine icon="note-text-outline" tone="default" text={booking.note} />
      {isOpen(booking.status) && <PlanButtons booking={booking} />}
      <Divider />
      <View role="group" aria-label={t('detail.services')} style={styles.lines}>
        {booking.services.map(line => (
          <ListRow
            key={line.serviceId}
            title={line.nameSnapshot}
            hint={formatDuration(line.durationMin)}
            value={formatHuf(line.priceHuf)}
          />
        ))}
      </View>
      <IconLine icon="flask-outline" tone="default" text={booking.formula} />
      <Divider />
      <Row>
        <RowText
          variant="heading"
          title={t('wrapUp.total')}
          hint={formatDuration(booking.totalDurationMin)}
        />
        {payment && <Tag tone="accent" label={t(`payment.${payment}`)} />}
        <Text variant="figure">{formatHuf(booking.totalPriceHuf)}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({lines: {gap: spacing.sm}});
