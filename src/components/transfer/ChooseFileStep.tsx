import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../config/tokens';
import {formatNumber} from '../../domain/format';
import {IMPORT_LIMITS} from '../../domain/transfer/table';
import type {FileReading} from '../../hooks/transfer/useImportFile';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {IconDisc} from '../common/IconDisc';
import {ListRow} from '../common/ListRow';
import {Screen} from '../common/Screen';
import {Section} from '../common/Section';
import {Text} from '../common/Text';
import {TransferFailure} from './TransferFailure';

const SOURCES = [
  ['iphone', 'cellphone', 'neutral'],
  ['android', 'android', 'accent'],
  ['google', 'google', 'info'],
  ['spreadsheet', 'table-large', 'violet'],
] as const;

type Props = {reading: FileReading; onBack: () => void};

export function ChooseFileStep({reading, onBack}: Props) {
  const {t} = useTranslation('clientImport');
  const {isReading, error, choose} = reading;
  return (
    <Screen
      title={t('title')}
      onBack={onBack}
      footer={
        <>
          <TransferFailure title={t('start.failed')} error={error} />
          <Button
            icon="folder-open-outline"
            label={t(isReading ? 'start.reading' : 'start.choose')}
            loading={isReading}
            onPress={choose}
          />
        </>
      }>
      <Card contentStyle={styles.welcome}>
        <IconDisc icon="account-multiple-plus-outline" size={64} />
        <Text variant="figure" level={2} align="center">
          {t('start.title')}
        </Text>
        <Text align="center">{t('start.text')}</Text>
        <Text variant="label" tone="muted" align="center">
          {t('start.limits', {
            megabytes: IMPORT_LIMITS.megabytes,
            rows: formatNumber(IMPORT_LIMITS.rows),
          })}
        </Text>
      </Card>
      <Section title={t('start.where')}>
        <Card tone="neutral">
          {SOURCES.map(([source, icon, tone]) => (
            <ListRow
              key={source}
              icon={icon}
              tone={tone}
              title={t(`sources.${source}.title`)}
              hint={t(`sources.${source}.hint`)}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {alignItems: 'center', paddingVertical: spacing.xl},
});
