import {PassThrough} from 'node:stream';
import {buffer} from 'node:stream/consumers';

type Value = string | number | Date | null;

export type ExportColumn<Item> = {
  title: string;
  width: number;
  /** Excel's number format. Text stays text even when she edits the cell. */
  format?: string;
  value: (item: Item) => Value;
};

// A workbook reads _x0041_ as "A", and XML cannot hold the last two characters.
const NEEDS_ESCAPE = /_(?=x[\da-f]{4})|[\ufffe\uffff]/gi;

const escapeOf = (sign: string) =>
  `_x${sign.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

const cellOf = (value: Value) =>
  typeof value === 'string'
    ? value.replace(NEEDS_ESCAPE, escapeOf) || null
    : value;

/** A workbook of one sheet that packs each row as it is added. */
export async function startWorkbook<Item>(
  name: string,
  columns: ExportColumn<Item>[],
) {
  const {default: Excel} = await import('exceljs');
  const stream = new PassThrough();
  const bytes = buffer(stream);
  const workbook = new Excel.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  const sheet = workbook.addWorksheet(name, {
    views: [{state: 'frozen', ySplit: 1}],
  });
  sheet.columns = columns.map(({title, width, format = '@'}) => ({
    header: title,
    width,
    style: {numFmt: format},
  }));
  sheet.autoFilter = {from: 'A1', to: {row: 1, column: columns.length}};
  sheet.getRow(1).font = {name: 'Calibri', size: 11, bold: true};

  return {
    add(item: Item) {
      sheet.addRow(columns.map(({value}) => cellOf(value(item)))).commit();
    },
    async finish() {
      await workbook.commit();
      return bytes;
    },
  };
}
