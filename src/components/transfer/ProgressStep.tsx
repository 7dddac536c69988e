import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../config/tokens';
import {formatNumber} from '../../domain/format';
import type {ImportRun} from '../../hooks/transfer/useImportRun';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {IconDisc} from '../common/IconDisc';
import {ProgressRing} from '../common/ProgressRing';
import {Screen} from '../common/Screen';
import {Text} from '../common/Text';
import {TransferFailure} from './TransferFailure';

const EMBLEM_SIZE = 96;

const WORDING = {
  idle: ['run.running', 'run.stay'],
  pending: ['run.running', 'run.stay'],
  error: ['run.paused', 'run.kept'],
  success: ['run.done', 'run.doneHint'],
} as const;

type Props = {
  run: ImportRun;
  onOpenClients: () => void;
  onAnother: () => void;
  onBack: () => void;
};

export function ProgressStep({run, onOpenClients, onAnother, onBack}: Props) {
  const {t} = useTranslation('clientImport');
  const {status, error, done, total} = run;
  const isDone = status === 'success';
  const [title, hint] = WORDING[status];
  useLeaveGuard(!isDone);

  const footer = isDone ? (
    <>
      <Button label={t('run.toClients')} onPress={onOpenClients} />
      <Button variant="quiet" label={t('run.again')} onPress={onAnother} />
    </>
  ) : (
    error && (
      <>
        <TransferFailure title={t('run.stopped')} error={error} />
        <Button icon="play" label={t('run.resume')} onPress={run.resume} />
      </>
    )
  );

  return (
    <Screen title={t('title')} onBack={onBack} footer={footer}>
      <Card
        tone={error ? 'warning' : 'accent'}
        style={styles.card}
        contentStyle={styles.content}>
        {isDone ? (
          <IconDisc icon="check-bold" size={EMBLEM_SIZE} />
        ) : (
          <>
            <ProgressRing
              label={t('run.progress')}
              value={done}
              max={total}
              text={`${Math.floor((done / total) * 100)}%`}
              size={EMBLEM_SIZE}
            />
            <Text variant="strong" tone="muted">
              {t('run.count', {
                done: formatNumber(done),
                total: formatNumber(total),
              })}
            </Text>
          </>
        )}
        <Text variant="figure" level={2} align="center" aria-live="polite">
          {t(title, {n: formatNumber(total)})}
        </Text>
        <Text align="center">{t(hint)}</Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {marginVertical: 'auto'},
  content: {alignItems: 'center', padding: spacing.xxl},
});
