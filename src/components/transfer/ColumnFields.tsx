import {compact} from 'es-toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {tableOf} from '../../domain/transfer/layout';
import {
  type Column,
  COLUMN_ROLES,
  columnsOf,
  type Table,
  withRole,
} from '../../domain/transfer/table';
import type {ImportFile} from '../../hooks/transfer/useImportFile';
import {i18n} from '../../i18n';
import {SelectField} from '../common/SelectField';

const HEADER_CHOICES = 8;

const glimpse = (texts: string[], separator: string) =>
  compact(texts)
    .join(separator)
    .replace(/\s+/g, ' ')
    .replace(/^(.{38}).{2,}/u, '$1…');

export const columnTitle = ({title, index}: Column) =>
  glimpse([title], '') ||
  i18n.t('clientImport:columns.untitled', {n: index + 1});

type Props = {file: ImportFile; onChange: (table: Table) => void};

export function ColumnFields({file: {table, kind}, onChange}: Props) {
  const {t} = useTranslation('clientImport');
  const {lines, headLines} = table;
  const columns = useMemo(() => columnsOf(table), [table]);
  const roles = COLUMN_ROLES.map(value => ({
    value,
    label: t(`roles.${value}`),
  }));
  const headers = lines
    .slice(0, Math.max(HEADER_CHOICES, headLines))
    .map(({number, cells}, index) => ({
      value: index + 1,
      label: t('row.spreadsheet', {n: number}),
      hint: glimpse(cells, ', '),
    }));

  return (
    <>
      {kind === 'spreadsheet' && (
        <SelectField
          label={t('columns.header')}
          hint={headLines > 0 ? t('columns.headerHint') : undefined}
          options={[{value: 0, label: t('columns.noHeader')}, ...headers]}
          value={headLines}
          onChange={count =>
            count !== headLines && onChange(tableOf(lines, count))
          }
        />
      )}
      {columns.map(column => (
        <SelectField
          key={column.index}
          label={columnTitle(column)}
          hint={t('columns.samples', {samples: glimpse(column.samples, ' · ')})}
          options={roles}
          value={column.role}
          onChange={role => onChange(withRole(table, column.index, role))}
        />
      ))}
    </>
  );
}
