import {setImmediate} from 'node:timers/promises';
import {chunk, limitAsync} from 'es-toolkit';
import {refuse} from '../../../../src/domain/refusal';
import {type ImportRow, rowsOf} from '../../../../src/domain/transfer/rows';
import {IMPORT_LIMITS, type Table} from '../../../../src/domain/transfer/table';
import type {Handler} from '../../gate/calls';
import {readFile} from '../../transfer/readFile';

const LINES_AT_ONCE = 100;

/** Lets the instance answer other salons between the parts of a long list. */
async function rowsInParts(table: Table) {
  const rows: ImportRow[] = [];
  for (const lines of chunk(
    table.lines.slice(table.headLines),
    LINES_AT_ONCE,
  )) {
    rows.push(...rowsOf(table, lines));
    await setImmediate();
  }
  return rows;
}

const preview: Handler<'client.previewImport'> = async ({base64, sheet}) => {
  const content = await readFile(Buffer.from(base64, 'base64'), sheet);
  const {lines, headLines} = content.table;
  const count = lines.length - headLines;
  if (count === 0 && content.sheets.length < 2) refuse('import_empty');
  if (count > IMPORT_LIMITS.rows) refuse('import_too_many_rows');
  return {...content, rows: await rowsInParts(content.table)};
};

/** One file at a time, since a large one takes much of an instance's memory. */
export const previewImport = limitAsync(preview, 1);
