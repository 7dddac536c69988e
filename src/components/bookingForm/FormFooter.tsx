import {StackActions} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {totalsOf} from '../../domain/bookings/lines';
import {
  formatDate,
  formatDuration,
  formatHuf,
  formatSpan,
  formatTime,
} from '../../domain/format';
import {visitSpan} from '../../domain/schedule/footprint';
import {MINUTES_IN_DAY} from '../../domain/time';
import {clashText} from '../../hooks/booking/clashWarning';
import type {BookingFormState} from '../../hooks/bookingForm/useBookingForm';
import {errorText} from '../../i18n/errorText';
import {useSalonStore} from '../../store/salonStore';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {Icon, toneIcons} from '../common/Icon';
import {Row} from '../common/Row';
import {Text} from '../common/Text';

const FIELDS = [
  'clientId',
  'walkInName',
  'serviceIds',
  'date',
  'time',
  'recurrence',
  'note',
] as const;

type Props = {form: BookingFormState};

/** Always in view: what will be saved, what stands in its way, and the button. */
export function FormFooter({form}: Props) {
  const {draft, lines, member, team, clashes, errors} = form;
  const {t} = useTranslation(['bookingForm', 'common']);
  const {totalDurationMin, totalPriceHuf} = totalsOf(lines);
  const visit = draft.time
    ? visitSpan({time: draft.time, totalDurationMin})
    : undefined;
  const endsTooLate = !!visit && visit.to > MINUTES_IN_DAY;
  const hasLines = lines.length > 0;
  const hasEnd = hasLines && !endsTooLate;
  const when = compact([
    formatDate(draft.date, 'day'),
    visit && (hasEnd ? formatSpan(visit) : formatTime(visit.from)),
  ]);
  const toReview = FIELDS.filter(field => errors[field]).map(field =>
    t(`summary.fields.${field}`),
  );
  return (
    <>
      <ObstacleBanner form={form} />
      {toReview.length > 0 && (
        <Notice
          tone="danger"
          text={t('summary.review', {fields: toReview.join(', ')})}
        />
      )}
      {endsTooLate ? (
        <Notice tone="danger" text={errorText('past_midnight')} />
      ) : (
        clashes.length > 0 && (
          <Notice tone="warning" text={clashText(clashes)} />
        )
      )}
      <Row gap="md">
        <View role="status" aria-label={t('summary.label')} style={styles.grow}>
          {hasLines && (
            <Text variant="name">
              {formatHuf(totalPriceHuf)}
              <Text
                variant="strong"
                tone="muted">{` · ${formatDuration(totalDurationMin)}`}</Text>
            </Text>
          )}
          <Text variant={hasLines ? 'hint' : 'item'}>{when.join(' ')}</Text>
          {member && team.length > 1 && (
            <Text variant="hint" tone="muted" numberOfLines={1}>
              {member.name}
            </Text>
          )}
        </View>
        <Button
          label={t('common:save')}
          loading={form.isSaving}
          onPress={form.submit}
          style={styles.save}
        />
      </Row>
    </>
  );
}

function Notice({tone, text}: {tone: 'warning' | 'danger'; text: string}) {
  return (
    <Row role="alert" align="flex-start">
      <Icon name={toneIcons[tone]} tone={tone} />
      <Text variant="strong" tone={tone} numberOfLines={3} style={styles.grow}>
        {text}
      </Text>
    </Row>
  );
}

function ObstacleBanner({form: {obstacle, draft, reload, leave}}: Props) {
  const {t} = useTranslation(['bookingForm', 'common']);

  if (!obstacle) return null;

  function openSaved() {
    const occurrence = [...useSalonStore.getState().bookings.values()].find(
      ({seriesId}) => seriesId === draft.id,
    );
    leave(
      StackActions.replace('BookingDetail', {
        bookingId: occurrence?.id ?? draft.id,
      }),
    );
  }
  return (
    <Banner
      tone="danger"
      title={errorText(obstacle)}
      action={
        obstacle === 'conflict'
          ? {label: t('common:reload'), onPress: reload}
          : {label: t('common:open'), onPress: openSaved}
      }
    />
  );
}

const styles = StyleSheet.create({
  grow: {flex: 1},
  save: {minWidth: '32%'},
});
