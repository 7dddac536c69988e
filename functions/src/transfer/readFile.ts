import {maxBy} from 'es-toolkit';
import type {ImportPreview} from '../../../src/domain/operations/transfer';
import {refuse} from '../../../src/domain/refusal';
import {recognisedCells, tableOf} from '../../../src/domain/transfer/layout';
import {MAX_FILE_BYTES} from '../../../src/domain/transfer/table';
import {readCsv} from './readCsv';
import {readVcards} from './readVcards';
import {readWorkbook} from './readWorkbook';
import type {Sheet} from './sheet';

type Content = Omit<ImportPreview, 'rows'>;

/** Control characters, markup, JSON or RTF. */
const NOT_A_LIST =
  /(?![\s\x7f-\x9f])\p{Cc}(?!$)|^\s*(<[!?a-z]|\[?\s*\{\s*["\\])/iu;

/** All that Hungarian Excel saves text in. */
const ENCODINGS = [
  'UTF-8',
  'UTF-16LE',
  'UTF-16BE',
  'windows-1250',
  'cp852',
  'mac-latin2',
];

async function textOf(bytes: Buffer) {
  const {chardet} = await import('jschardet');
  const {default: iconv} = await import('iconv-lite');
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    noMatchEncoding: 'UTF-8',
    // The first accent may come after a contact's photo.
    maxBytes: MAX_FILE_BYTES,
  });
  return iconv.decode(
    bytes,
    encoding?.replace('MacLatin2', 'maccenteuro') ?? 'utf-8',
  );
}

/** Unless she has chosen, the sheet that looks most like a list of guests. */
function fromSheets(all: Sheet[], wanted?: number | null): Content {
  const sheets = all.filter(({lines}) => lines.length > 0);
  const chosen =
    wanted == null
      ? maxBy(sheets, ({lines}) =>
          recognisedCells(lines.map(line => line.cells)),
        )
      : sheets[wanted];
  if (!chosen) refuse('import_empty');
  return {
    kind: 'spreadsheet',
    table: tableOf(chosen.lines),
    sheets: sheets.map(({name}) => name),
    sheet: sheets.indexOf(chosen),
  };
}

/** Tells the kind of file by how it begins. */
export async function readFile(
  bytes: Buffer,
  sheet?: number | null,
): Promise<Content> {
  const start = bytes.toString('latin1', 0, 4);
  if (start === '%PDF') refuse('import_pdf');
  if (start === '\xd0\xcf\x11\xe0') refuse('import_old_excel');
  if (start === 'PK\x03\x04') {
    return fromSheets(await readWorkbook(bytes), sheet);
  }

  const text = await textOf(bytes);
  if (/^\s*BEGIN:VCARD/i.test(text)) {
    return {
      kind: 'contacts',
      table: await readVcards(text),
      sheets: [],
      sheet: 0,
    };
  }
  if (NOT_A_LIST.test(text.slice(0, 1000))) refuse('import_unknown_kind');
  return fromSheets([{name: '', lines: await readCsv(text)}]);
}
