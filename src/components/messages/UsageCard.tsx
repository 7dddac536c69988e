import {useTranslation} from 'react-i18next';
import {formatNumber} from '../../domain/format';
import {allowanceWarning, type SmsUsage} from '../../domain/messages/allowance';
import {Card} from '../common/Card';
import {ProgressRing} from '../common/ProgressRing';
import {Row} from '../common/Row';
import {RowText} from '../common/RowText';
import {Text} from '../common/Text';

const TONES = {
  left: 'accent',
  allowance_low: 'warning',
  allowance_spent: 'danger',
} as const;

type Props = {usage: SmsUsage};

export function UsageCard({usage}: Props) {
  const {t} = useTranslation('messages');
  const {used, allowance} = usage;
  const state = allowanceWarning(usage) ?? 'left';
  const percent = used < allowance ? Math.floor((used * 100) / allowance) : 100;
  return (
    <Card tone={TONES[state]}>
      <Row gap="lg">
        <ProgressRing
          label={t('usage.title')}
          value={percent}
          max={100}
          text={`${percent}%`}
          size={72}
        />
        <RowText
          variant="heading"
          title={t('usage.figure', {
            used: formatNumber(used),
            allowance: formatNumber(allowance),
          })}
          hint={t(`usage.${state}`, {left: formatNumber(allowance - used)})}
        />
      </Row>
      <Text variant="hint" tone="muted">
        {t('usage.hint')}
      </Text>
    </Card>
  );
}
