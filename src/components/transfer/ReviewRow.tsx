import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing, type ToneName} from '../../config/tokens';
import type {ImportPreview} from '../../domain/operations/transfer';
import {formatPhone} from '../../domain/phones';
import {isImportable, type ReviewedRow} from '../../domain/transfer/review';
import {Card} from '../common/Card';
import {CheckRow} from '../common/CheckRow';
import {IconLine} from '../common/IconLine';
import {ListRow} from '../common/ListRow';
import {Text} from '../common/Text';

type Props = {
  row: ReviewedRow;
  kind: ImportPreview['kind'];
  isChosen: boolean;
  onChoose: (isChosen: boolean) => void;
};

function toneOf({verdict, problem, mayBeKnown}: ReviewedRow): ToneName {
  if (verdict === 'unreadable') return 'danger';
  if (verdict === 'addition') return 'info';
  if (verdict !== 'new') return 'neutral';
  return (problem ?? mayBeKnown) ? 'warning' : 'accent';
}

function Remarks({row}: Pick<Props, 'row'>) {
  const {t} = useTranslation('clientImport');
  const {card, verdict, problem, mayBeKnown} = row;
  const tone = toneOf(row);
  const remarks = (
    [
      ['alert-circle-outline', tone, problem && t(`problems.${problem}`)],
      [
        'account-question-outline',
        tone,
        verdict === 'new' && mayBeKnown && t('row.mayBeKnown'),
      ],
      ['content-duplicate', tone, verdict === 'repeated' && t('row.repeated')],
      ['alert', 'danger', card.warning],
      ['heart-outline', 'muted', card.preferences],
      ['note-text-outline', 'muted', card.notes],
      ['message-off-outline', 'muted', !card.smsOptIn && t('row.noSms')],
      ['cancel', 'muted', card.barredOnline && t('row.barred')],
    ] as const
  ).flatMap(([icon, tone, text]) =>
    text ? {icon, tone, text: text.replace(/\n+/g, ' · ')} : [],
  );
  if (remarks.length === 0) return null;
  return (
    <View style={styles.remarks}>
      {remarks.map(remark => (
        <IconLine key={remark.icon} {...remark} lines={3} />
      ))}
    </View>
  );
}

export function ReviewRow({row, kind, isChosen, onChoose}: Props) {
  const {t} = useTranslation('clientImport');
  const {line, card} = row;
  const name = card.fullName || t('row.noName');
  const phone = card.phone ? formatPhone(card.phone) : t('row.noPhone');
  const heading = {
    hint: compact([phone, card.email]).join(' · '),
    trailing: (
      <Text variant="label" tone="muted">
        {t(`row.${kind}`, {n: line})}
      </Text>
    ),
  };
  return (
    <Card
      compact
      tone={toneOf(row)}
      testID={`import-row-${line}`}
      style={styles.card}
      contentStyle={styles.content}>
      {isImportable(row) ? (
        <CheckRow
          {...heading}
          label={name}
          checked={isChosen}
          onChange={onChoose}
        />
      ) : (
        <View style={styles.plain}>
          <ListRow {...heading} title={name} />
        </View>
      )}
      <Remarks row={row} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: spacing.sm},
  content: {paddingVertical: spacing.xs, gap: 0},
  plain: {paddingVertical: spacing.xs},
  remarks: {gap: spacing.xs, paddingBottom: spacing.sm},
});
