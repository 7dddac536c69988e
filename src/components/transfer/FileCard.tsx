import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '../../domain/format';
import {columnsOf} from '../../domain/transfer/table';
import type {FileReading, ImportFile} from '../../hooks/transfer/useImportFile';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {IconLine} from '../common/IconLine';
import {ListRow} from '../common/ListRow';
import {Row} from '../common/Row';
import {SelectField} from '../common/SelectField';
import {columnTitle} from './ColumnFields';
import {TransferFailure} from './TransferFailure';

const ICONS = {
  contacts: 'card-account-phone-outline',
  spreadsheet: 'table-large',
} as const;

type Props = {
  file: ImportFile;
  reading: FileReading;
  /** Absent where the columns are in view anyway. */
  onOpenColumns?: () => void;
};

export function FileCard({file, reading, onOpenColumns}: Props) {
  const {t} = useTranslation('clientImport');
  const {source, kind, rows, table, sheets, sheet} = file;
  const skipped = useMemo(
    () => columnsOf(table).filter(({role}) => role === 'skip'),
    [table],
  );
  const lacksNames = rows.length > 0 && rows.every(row => !row.fullName);

  return (
    <Card tone="info">
      <ListRow
        icon={ICONS[kind]}
        tone="info"
        title={source.fileName}
        hint={t(`file.${kind}`, {n: formatNumber(rows.length)})}
      />
      {sheets.length > 1 && (
        <SelectField
          label={t('file.sheet')}
          options={sheets.map((label, value) => ({value, label}))}
          value={sheet}
          disabled={reading.isReading}
          onChange={reading.readSheet}
        />
      )}
      {skipped.length > 0 && (
        <IconLine
          icon="eye-off-outline"
          lines={3}
          text={t('file.skipped', {
            titles: skipped.map(columnTitle).join(', '),
          })}
        />
      )}
      {lacksNames && (
        <Banner
          tone="warning"
          title={t('file.noNames')}
          text={t('file.noNamesHint')}
        />
      )}
      <TransferFailure title={t('start.failed')} error={reading.error} />
      <Row>
        {onOpenColumns && (
          <Button
            compact
            grow
            variant="secondary"
            tone="info"
            icon="view-column-outline"
            label={t('columns.title')}
            onPress={onOpenColumns}
          />
        )}
        <Button
          compact
          grow
          variant="secondary"
          tone="info"
          icon="folder-open-outline"
          label={t('file.other')}
          onPress={reading.choose}
        />
      </Row>
    </Card>
  );
}
