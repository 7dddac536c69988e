import iconv from 'iconv-lite';
import JSZip from 'jszip';
import {readFile} from '../../functions/src/transfer/readFile';
import {tableOf} from '../../src/domain/transfer/layout';
import {rowsOf} from '../../src/domain/transfer/rows';
import {columnsOf, withRole} from '../../src/domain/transfer/table';
import {outcome} from '../support/apiClient';
import {guestList, workbookOf} from '../support/files';

const EVA = {fullName: 'Szőke Éva', phone: '+36301234567'};
const ODON = {fullName: 'Fűzi Ödön', phone: '+36207654321'};

const tableIn = async (file, sheet?) =>
  (await readFile(Buffer.from(file), sheet)).table;
const read = async (file, sheet?) => rowsOf(await tableIn(file, sheet));
const vcard = (version, ...lines) =>
  ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');

async function withPart(workbook, name, change) {
  const archive = await JSZip.loadAsync(workbook);
  archive.file(name, change(await archive.file(name)?.async('string')));
  return archive.generateAsync({type: 'nodebuffer', compression: 'DEFLATE'});
}

describe('a list in text', () => {
  const USUAL =
    'Név;Telefon\r\nSzőke Éva;06 30/123-4567\r\nFűzi Ödön;+36207654321\r\n';

  test.each([
    ['Windows-1250', iconv.encode(USUAL, 'windows-1250')],
    ['MS-DOS letters', iconv.encode(USUAL, 'cp852')],
    ['Macintosh letters', iconv.encode(USUAL, 'maccenteuro')],
    ['the numbers under "SMS"', USUAL.replace('Telefon', 'SMS')],
    [
      'the name in two columns',
      'Vendég;Név;Telefon\nSzőke Éva;Szőke Éva;301234567\nFűzi Ödön;Ödön;207654321',
    ],
    ['a byte order mark', `\ufeff${USUAL}`],
    ['UTF-16 and tabs', iconv.encode(USUAL.replaceAll(';', '\t'), 'utf-16')],
    ['old Mac line ends', USUAL.replaceAll('\n', '')],
    ['a delimiter hint', `sep=;\r\n${USUAL}`],
    ['a title and empty rows', `Vendégek, 2027\n;\n\n${USUAL};\n;`],
    ['a title that is a column name', `Vendég\n${USUAL}`],
    ['a repeated header', USUAL.replace('Fűzi', 'Név;Telefon\r\nFűzi')],
    ['no header', 'Szőke Éva,06301234567\nFűzi Ödön,06207654321'],
    ['no header and two names', '1;Szőke;Éva;301234567\n2;Fűzi;Ödön;207654321'],
    [
      'given names first',
      'FIRST NAME,last_name,Mobile Phone\nÉva,Szőke,06301234567\nÖdön,Fűzi,06207654321',
    ],
    [
      'quotes after spaces',
      '"Név", "Telefon"\n"Szőke Éva", "06301234567"\n"Fűzi Ödön", "06207654321"',
    ],
  ])('is read with %s', async (_, file) => {
    expect(await read(file)).toMatchObject([
      {...EVA, notes: ''},
      {...ODON, notes: ''},
    ]);
  });

  test.each([
    '6301234567',
    '36301234567.0',
    '36301234567,00',
    '36,301,234,567',
    '3.6301234567E+10',
    "'06301234567",
    '="06301234567"',
    '\u202a+36\u00a030\u2011123\u20114567\u202c',
    '0036 (30) 123 4567',
  ])('mends the phone %s', async typed => {
    expect(await read(`Név;Tel.\nSzőke Éva;${typed}`)).toMatchObject([
      {...EVA, notes: ''},
    ]);
  });

  test('takes an unknown header for a doubtful guest until she says otherwise', async () => {
    const table = await tableIn('Kundin;Handy\nSzőke Éva;06301234567');
    expect(rowsOf(table)).toMatchObject([{problem: 'bad_phone'}, EVA]);
    expect(rowsOf(tableOf(table.lines, 1))).toMatchObject([EVA]);
  });

  test('takes no guest for the header because of a word in her row', async () => {
    expect(
      await read('Kiss Anna;;\nTóth Ida;;allergia\nSzőke Éva;06301234567;'),
    ).toMatchObject([
      {fullName: 'Kiss Anna'},
      {fullName: 'Tóth Ida', notes: 'allergia'},
      EVA,
    ]);
  });

  test('reads an opt-out and an allergy as people head and word them', async () => {
    const rows = await read(
      'Név;SMS;Allergia / érzékenység\nKiss Anna;nem;PPD\nTóth Ida;nem kéri;\nSzőke Éva;kéri;\nNagy Pál;nem tudom;',
    );
    expect(rows).toMatchObject([
      {smsOptIn: false, warning: 'PPD'},
      {smsOptIn: false},
      {smsOptIn: true, notes: ''},
      {problem: 'unclear_switch', notes: 'SMS: nem tudom'},
    ]);
  });

  test('keeps what it cannot place in the notes', async () => {
    const rows = await read(
      [
        'Vendég neve;Telefon;Mobil;E-mail;Megjegyzés;Hajszín',
        'Szőke Éva;06 1 234 5678;06301234567;Eva@Example.com;"Teát; cukorral\nkér";7.1',
        'Kiss Ági;3,63012E+10;;agi@;;',
        'Nagy Pál;;06 30 123;;;',
        'Tóth Bea;06301112222 (anyukája);;;;',
        ';06301112222;;;;',
      ].join('\n'),
    );
    expect(rows).toMatchObject([
      {
        ...EVA,
        email: 'eva@example.com',
        notes: 'Teát; cukorral\nkér\nTelefon: 06 1 234 5678\nHajszín: 7.1',
      },
      {problem: 'rounded_phone', notes: 'Telefon: 3,63012E+10\nE-mail: agi@'},
      {problem: 'bad_phone', notes: 'Mobil: 06 30 123', line: 4},
      {phone: '+36301112222', notes: 'Telefon: 06301112222 (anyukája)'},
      {problem: 'no_name'},
    ]);
    expect(rows[1]).not.toHaveProperty('phone');
  });

  test('takes no birthday for a phone, and follows a reassigned column', async () => {
    const table = await tableIn('Éva;Szőke;1990.04.12;06301234567');
    const swapped = withRole(withRole(table, 0, 'givenName'), 1, 'surname');
    expect(rowsOf(swapped)).toMatchObject([{...EVA, notes: '1990.04.12'}]);
    expect(table.roles[2]).toBe('extra');
  });

  test.each([
    'Name,Given Name,Additional Name,Family Name,Name Prefix,Group Membership,Phone 1 - Type,Phone 1 - Value\ndr. Éva Mária Szőke,',
    'First Name,Middle Name,Last Name,Name Prefix,Labels,Phone 1 - Label,Phone 1 - Value\n',
  ])('reads Google layout %#, and shows what it leaves out', async head => {
    const table = await tableIn(
      `${head}Éva,Mária,Szőke,dr.,* myContacts,Home,+36 1 234 5678 ::: +36 30 123 4567`,
    );
    expect(rowsOf(table)).toMatchObject([
      {
        ...EVA,
        fullName: 'dr. Szőke Éva Mária',
        notes: expect.stringContaining('+36 1 234 5678'),
      },
    ]);
    expect(columnsOf(table).filter(({role}) => role === 'skip')).toMatchObject([
      {samples: ['* myContacts']},
      {samples: ['Home']},
    ]);
  });
});

describe('contacts', () => {
  test('are read in every version, surname first', async () => {
    const photo = `PHOTO;ENCODING=b:${'QUJD'.repeat(18).concat('\r\n ').repeat(4000)}==`;
    const file = [
      vcard('3.0', 'N:;;;;', 'ORG:Pizza Bt.;', photo),
      vcard(
        '2.1',
        'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=53=',
        '=7A=C5= ',
        '=91=6B=65;=C3=89=76=61;;;',
        'TEL;HOME:0612345678',
        'TEL;CELL:06-30-123-4567',
      ),
      vcard(
        '3.0',
        'N:Fűzi;Ödön;;;',
        'FN:Ödön Fűzi (szakáll)',
        'item1.TEL;type=CELL;type=pref:+36 20 765 4321',
        'NOTE:Rövidre\\, de\\nnem na',
        ' gyon',
      ),
      vcard(
        '4.0',
        'FN:Kati néni',
        'TEL;VALUE=uri;TYPE="voice,cell":tel:+36-70-111-2222',
      ),
    ];
    expect(await read(file.join(''))).toMatchObject([
      {fullName: 'Pizza Bt.'},
      {...EVA, notes: 'További szám: 0612345678'},
      {
        ...ODON,
        notes: 'Rövidre, de\nnem nagyon\nTeljes név: Ödön Fűzi (szakáll)',
      },
      {fullName: 'Kati néni', phone: '+36701112222', line: 4},
    ]);
  });
});

describe('a workbook', () => {
  const GUESTS = [
    ['Név', 'Telefon'],
    ['Szőke Éva', 36301234567],
  ];

  test('is read from the sheet with the guests, whatever its cells hold', async () => {
    const file = await workbookOf({
      Árak: [['Hajvágás', 6000]],
      Üres: [],
      Lista: [
        ['Vendégeim'],
        [],
        ['Név', 'Telefon', 'E-mail', 'Születésnap'],
        [
          {richText: [{text: 'Szőke '}, {text: 'Éva', font: {bold: true}}]},
          6301234567,
          {text: 'eva@example.com', hyperlink: 'mailto:eva@example.com'},
          new Date('1990-04-12'),
        ],
        [{formula: 'X1&Y1', result: 'Fűzi Ödön'}, 207654321],
      ],
    });
    expect(await readFile(file)).toMatchObject({
      sheets: ['Árak', 'Lista'],
      sheet: 1,
    });
    expect(await read(file)).toMatchObject([
      {
        ...EVA,
        email: 'eva@example.com',
        notes: 'Születésnap: 1990-04-12',
        line: 4,
      },
      ODON,
    ]);
    expect(await read(file, 0)).toMatchObject([{fullName: 'Hajvágás'}]);
  });

  test('costs nothing for a far cell or for ranges over the whole sheet', async () => {
    const far = await workbookOf({Lista: GUESTS}, sheet => {
      sheet.getCell('Z9').value = 'kósza';
    });
    const ranged = await withPart(far, 'xl/worksheets/sheet1.xml', xml =>
      xml
        .replace('r="9"', 'r="1048576"')
        .replace('r="Z9"', 'r="XFD1048576"')
        .replace(
          '</sheetData>',
          '$&<mergeCells><mergeCell ref="C3:XFC1048575"/></mergeCells><dataValidations><dataValidation type="whole" sqref="A1:XFD1048576"/></dataValidations>',
        ),
    );
    const named = await withPart(ranged, 'xl/workbook.xml', xml =>
      xml.replace(
        '</sheets>',
        '$&<definedNames><definedName name="Mind">Lista!A1:XFD1048576</definedName></definedNames>',
      ),
    );
    expect(await read(named)).toMatchObject([
      EVA,
      {problem: 'no_name', notes: 'kósza', line: 1048576},
    ]);
  });

  test('with a phone formatted as a date has only that row in doubt', async () => {
    const file = await workbookOf(
      {Lista: [...GUESTS, ['Fűzi Ödön', 207654321]]},
      sheet => (sheet.getCell('B3').numFmt = 'yyyy-mm-dd'),
    );
    expect(await read(file)).toMatchObject([
      EVA,
      {fullName: 'Fűzi Ödön', problem: 'bad_phone'},
    ]);
  });

  test('is refused when it is cut short, unpacks too far or is another archive', async () => {
    const file = await workbookOf({Lista: GUESTS});
    const padded = await withPart(
      file,
      'xl/sharedStrings.xml',
      xml => xml + ' '.repeat(11 * 1024 * 1024),
    );
    const other = await new JSZip()
      .file('content.xml', '')
      .generateAsync({type: 'nodebuffer'});
    expect(await outcome(read(file.subarray(0, 900)))).toBe('import_damaged');
    expect(await outcome(read(padded))).toBe('import_workbook_too_large');
    expect(await outcome(read(other))).toBe('import_other_archive');
  });
});

test.each([
  ['import_empty', ''],
  ['import_empty', ';;\r\n \r\n'],
  ['import_pdf', '%PDF-1.7'],
  ['import_old_excel', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  [
    'import_unknown_kind',
    Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
  ],
  ['import_unknown_kind', '<html><table><tr><td>Név</td></tr></table>'],
  ['import_damaged', 'BEGIN:VCARD\nVERSION:3.0\nFN:Szőke É'],
  ['import_open_quote', 'Név;Telefon\n"Szőke Éva;1\nFűzi Ödön;2'],
  ['import_too_many_rows', guestList(10_100)],
  ['import_too_many_columns', 'Név;'.repeat(201)],
  ['import_too_many_cells', ';'.repeat(1_100_000)],
  ['import_cell_too_long', `Név\n${'a'.repeat(40_000)}`],
])('file %# is refused as %s', async (code, file) => {
  expect(await outcome(read(file))).toBe(code);
});
