import type {transferOperations} from '../../../../src/domain/operations/transfer';
import {refuse} from '../../../../src/domain/refusal';
import {rowsOf} from '../../../../src/domain/transfer/rows';
import {IMPORT_LIMITS} from '../../../../src/domain/transfer/table';
import type {Handlers} from '../../gate/calls';
import {readFile} from '../../transfer/readFile';
import {exportBookings, exportClients} from './export';
import {importClients} from './import';

export const transferHandlers: Handlers<typeof transferOperations> = {
  async 'client.previewImport'({base64, sheet}) {
    const content = await readFile(Buffer.from(base64, 'base64'), sheet);
    const {lines, headLines} = content.table;
    const count = lines.length - headLines;
    if (count === 0 && content.sheets.length < 2) refuse('import_empty');
    if (count > IMPORT_LIMITS.rows) refuse('import_too_many_rows');
    return {...content, rows: rowsOf(content.table)};
  },
  'client.import': importClients,
  'export.clients': exportClients,
  'export.bookings': exportBookings,
};
