import {maxBy} from 'es-toolkit';
import type Papa from 'papaparse';
import {refuse} from '../../../src/domain/refusal';
import {recognisedCells} from '../../../src/domain/transfer/layout';
import {IMPORT_LIMITS, type Line} from '../../../src/domain/transfer/table';
import {addLine} from './sheet';

const DELIMITERS = [';', '\t', ',', '|'];
const SAMPLE_LENGTH = 20_000;
const MAX_CELLS = 1_000_000;
/** Excel's way of naming the delimiter in a first line. */
const DELIMITER_HINT = /^"?sep=."?(?=[\r\n])/i;

// Papa's own guess wants rows of even width, which a title row spoils.
const delimiterOf = (text: string, parse: typeof Papa.parse) =>
  maxBy(DELIMITERS, delimiter => {
    const {data} = parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      skipEmptyLines: 'greedy',
    });
    const splitsEveryRow = data.every(cells => cells.length > 1);
    const rows = data.map(cells => cells.slice(0, IMPORT_LIMITS.columns));
    return recognisedCells(rows) + (splitsEveryRow ? 0.5 : 0);
  });

// Papa builds a whole row before it gives it, however many cells it has.
function hasTooManyCells(text: string) {
  const ends = /[;\t,|\n]/g;
  for (let cells = 0; ends.test(text); cells += 1) {
    if (cells > MAX_CELLS) return true;
  }
  return false;
}

export async function readCsv(content: string): Promise<Line[]> {
  if (hasTooManyCells(content)) refuse('import_too_many_cells');
  const {default: papa} = await import('papaparse');
  const text = content
    .replace(DELIMITER_HINT, '')
    .replace(/\r\n?/g, '\n')
    .trimEnd();
  const lines: Line[] = [];
  let line = 0;
  papa.parse<string[]>(text, {
    delimiter: delimiterOf(text, papa.parse),
    // The fast mode splits the whole file before it gives the first row.
    fastMode: false,
    step({data, errors}) {
      line += 1;
      if (errors.length > 0) refuse('import_open_quote', {line});
      addLine(lines, line, data);
    },
  });
  return lines;
}
