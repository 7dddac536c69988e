import Excel from 'exceljs';

/** An .xlsx file with a sheet for each entry. `finish` may change it further. */
export async function workbookOf(sheets, finish?) {
  const workbook = new Excel.Workbook();
  for (const [name, rows] of Object.entries<unknown[]>(sheets)) {
    workbook.addWorksheet(name).addRows(rows);
  }
  finish?.(workbook.worksheets[0], workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

/** The values of an .xlsx file's first sheet, an object for each row. */
export async function recordsIn(bytes) {
  const {worksheets} = await new Excel.Workbook().xlsx.load(bytes);
  const [header, ...rows] =
    worksheets[0]?.getRows(1, worksheets[0].rowCount) ?? [];
  return rows.map(row => {
    const record = {};
    row.eachCell(({value}, column) => {
      record[header?.getCell(column).text ?? ''] = value;
    });
    return record;
  });
}

/** A list of this many different guests, as Hungarian Excel would save it. */
export const guestList = count =>
  [
    'Név;Telefon',
    ...Array.from(
      {length: count},
      (_, n) => `Kiss Éva ${n};06 30 ${2000000 + n}`,
    ),
  ].join('\r\n');
