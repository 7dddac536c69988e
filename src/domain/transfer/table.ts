export const IMPORT_LIMITS = {
  megabytes: 10,
  rows: 10_000,
  columns: 200,
  /** What a spreadsheet's cell can hold. */
  cellLength: 32_767,
  /** As many of the longest cards as fit one transaction. */
  cardsAtOnce: 250,
};

export const MAX_FILE_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;

/** A row that is not empty, with its number in the file. */
export type Line = {number: number; cells: string[]};

/** What a column can be read as. `extra` goes to the notes under its title. */
export const COLUMN_ROLES = [
  'fullName',
  'surname',
  'givenName',
  'namePrefix',
  'phone',
  'email',
  'notes',
  'warning',
  'preferences',
  'shortName',
  'smsOptIn',
  'barredOnline',
  'extra',
  'skip',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Any file as rows and columns, and how to read them. */
export type Table = {
  lines: Line[];
  /** How many lines come before the guests. The last of them is the header. */
  headLines: number;
  roles: ColumnRole[];
};

export const titlesOf = ({lines, headLines}: Omit<Table, 'roles'>) =>
  lines[headLines - 1]?.cells ?? [];

export const valuesOf = (
  {lines, headLines}: Omit<Table, 'roles'>,
  column: number,
) =>
  lines
    .slice(headLines)
    .map(({cells}) => cells[column] ?? '')
    .filter(Boolean);

export type Column = {
  index: number;
  title: string;
  role: ColumnRole;
  samples: string[];
};

/** The columns that hold anything. */
export const columnsOf = (table: Table): Column[] =>
  table.roles
    .map((role, index) => ({
      index,
      role,
      title: titlesOf(table)[index] ?? '',
      samples: [...new Set(valuesOf(table, index))].slice(0, 2),
    }))
    .filter(({samples}) => samples.length > 0);

export const withRole = (table: Table, column: number, role: ColumnRole) => ({
  ...table,
  roles: table.roles.map((held, index) => (index === column ? role : held)),
});
