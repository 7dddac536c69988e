import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ToneName} from '../../config/tokens';
import {formatNumber} from '../../domain/format';
import {useSalon} from '../../hooks/salon/useSalon';
import {
  type FetchExport,
  useDataExport,
} from '../../hooks/transfer/useDataExport';
import type {IconName} from '../../types/icon';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {IconDisc} from '../common/IconDisc';
import {Row} from '../common/Row';
import {RowText} from '../common/RowText';
import {Text} from '../common/Text';
import {TransferFailure} from './TransferFailure';

type Props = {
  subject: 'clients' | 'bookings';
  icon: IconName;
  tone: ToneName;
  hint: string;
  /** Ends the file's name. */
  period: string;
  fetchFile: FetchExport;
  children?: ReactNode;
};

export function ExportCard({
  subject,
  icon,
  tone,
  hint,
  period,
  fetchFile,
  children,
}: Props) {
  const {t} = useTranslation('clientImport', {keyPrefix: 'export'});
  const title = t(`${subject}.title`);
  const {save, status, error, isCancelled, files, rows} = useDataExport(
    `${useSalon().name} ${title} ${period}`,
    fetchFile,
  );
  const isBusy = status === 'pending';
  const parts = files > 1 ? t('parts', {n: files}) : undefined;

  return (
    <Card tone={tone}>
      <Row gap="md">
        <IconDisc icon={icon} tone={tone} size={48} />
        <RowText variant="heading" title={title} hint={hint} />
      </Row>
      <Text>{t(`${subject}.text`)}</Text>
      {children}
      <Button
        icon="download"
        label={t(`${subject}.save`)}
        loading={isBusy}
        onPress={save}
      />
      {rows > 0 && !error && !isCancelled && (
        <Banner
          tone="accent"
          title={t(`${subject}.saved`, {n: formatNumber(rows)})}
          text={isBusy ? t('more') : parts}
        />
      )}
      {isCancelled && <Banner tone="warning" title={t('cancelled')} />}
      {rows === 0 && status === 'success' && !isCancelled && (
        <Banner tone="neutral" title={t(`${subject}.none`)} />
      )}
      <TransferFailure title={t('failed')} error={error} />
    </Card>
  );
}
