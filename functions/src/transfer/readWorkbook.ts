import {Readable} from 'node:stream';
import type {CellValue, Worksheet} from 'exceljs';
import {Refusal, refuse} from '../../../src/domain/refusal';
import {
  IMPORT_LIMITS,
  type Line,
  MAX_FILE_BYTES,
} from '../../../src/domain/transfer/table';
import {addLine, type Sheet} from './sheet';

/** With the rows, and the empty cells that are only formatted: all take memory. */
const MAX_CELLS = 150_000;

const INDEX = 'xl/workbook.xml';
const PARTS_WITH_CELLS =
  /^xl\/(_rels\/workbook\.xml\.rels|(workbook|styles|sharedStrings|worksheets\/[^/]+)\.xml)$/;

// ExcelJS makes an object for each cell of a range that is named, merged or
// validated, and a range may be the whole sheet.
const NAMED_RANGES = /<definedNames\b.*/s;
const IGNORED_NODES = [
  'mergeCells',
  'dataValidations',
  'conditionalFormatting',
  'cols',
  'hyperlinks',
  'drawing',
  'picture',
  'tableParts',
  'extLst',
];

/** The workbook with nothing but its cells. An archive's stated sizes may lie. */
async function cellsOnly(bytes: Buffer) {
  const {default: JSZip} = await import('jszip');
  const archive = await JSZip.loadAsync(bytes);
  if (!archive.file(INDEX)) refuse('import_other_archive');
  const slim = new JSZip();
  let [size, cells] = [0, 0];
  for (const part of archive.file(PARTS_WITH_CELLS)) {
    const chunks: Buffer[] = [];
    const stream: AsyncIterable<Buffer> = new Readable().wrap(
      part.nodeStream(),
    );
    for await (const chunk of stream) {
      size += chunk.length;
      if (size > MAX_FILE_BYTES) refuse('import_workbook_too_large');
      chunks.push(chunk);
    }
    const xml = Buffer.concat(chunks);
    cells += xml.toString('latin1').match(/<(?=c\b|row\b)/g)?.length ?? 0;
    if (cells > MAX_CELLS) refuse('import_workbook_too_large');
    slim.file(
      part.name,
      part.name === INDEX
        ? xml.toString().replace(NAMED_RANGES, '</workbook>')
        : xml,
    );
  }
  return slim.generateAsync({type: 'arraybuffer'});
}

function textOf(value: CellValue): string {
  if (value == null) return '';
  if (typeof value !== 'object') return String(value);
  if (value instanceof Date) {
    // A phone in a cell formatted as a date is past all dates. Excel shows this.
    return Number.isNaN(value.getTime())
      ? '########'
      : value.toISOString().replace(/T.*/, '');
  }
  if ('richText' in value) return value.richText.map(run => run.text).join('');
  if ('error' in value) return value.error;
  return textOf('hyperlink' in value ? value.text : value.result);
}

/** Empty columns are closed up, so a stray cell far away costs one column. */
function linesOf(sheet: Worksheet) {
  const rows = new Map<number, Map<number, string>>();
  const filled = new Set<number>();
  sheet.eachRow((row, number) => {
    const cells = new Map<number, string>();
    row.eachCell(({value}, column) => {
      cells.set(column, textOf(value));
      filled.add(column);
    });
    if (filled.size > IMPORT_LIMITS.columns) refuse('import_too_many_columns');
    rows.set(number, cells);
  });

  const columns = [...filled].sort((a, b) => a - b);
  const lines: Line[] = [];
  for (const [number, cells] of rows) {
    addLine(
      lines,
      number,
      columns.map(column => cells.get(column) ?? ''),
    );
  }
  return lines;
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const {default: Excel} = await import('exceljs');
  try {
    const {worksheets} = await new Excel.Workbook().xlsx.load(
      await cellsOnly(bytes),
      {ignoreNodes: IGNORED_NODES},
    );
    return worksheets.map(sheet => ({name: sheet.name, lines: linesOf(sheet)}));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('import_damaged');
  }
}
