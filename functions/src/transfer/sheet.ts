import {dropRightWhile} from 'es-toolkit';
import {refuse} from '../../../src/domain/refusal';
import {IMPORT_LIMITS, type Line} from '../../../src/domain/transfer/table';

export type Sheet = {name: string; lines: Line[]};

/** Room for a title and a header above the most guests that a file may hold. */
const MAX_LINES = IMPORT_LIMITS.rows + 30;

/** Adds a row unless it is empty, and refuses as soon as a limit is passed. */
export function addLine(lines: Line[], number: number, typed: string[]) {
  const cells = dropRightWhile(
    typed.map(cell => cell.replace(/\r\n?/g, '\n').trim()),
    cell => cell === '',
  );
  if (cells.length === 0) return;
  if (cells.length > IMPORT_LIMITS.columns) refuse('import_too_many_columns');
  if (cells.some(cell => cell.length > IMPORT_LIMITS.cellLength)) {
    refuse('import_cell_too_long', {line: number});
  }
  if (lines.push({number, cells}) > MAX_LINES) refuse('import_too_many_rows');
}
