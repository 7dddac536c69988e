import {z} from 'zod';
import {cardDetails} from '../clients/details';
import type {Client} from '../model/client';
import {id, line} from '../model/fields';
import {because} from '../refusal';
import type {ImportRow} from '../transfer/rows';
import {IMPORT_LIMITS, MAX_FILE_BYTES, type Table} from '../transfer/table';
import {returns, type StaffOperations} from './operation';

export type ImportPreview = {
  rows: ImportRow[];
  /** What the rows were read from, so that the app can read it another way. */
  table: Table;
  kind: 'contacts' | 'spreadsheet';
  /** The names of a workbook's sheets that are not empty, and which was read. */
  sheets: string[];
  sheet: number;
};

/** The last record of a file: what it was ordered by, and its id. */
const cursor = z.tuple([line(400), id]);

export type ExportCursor = z.infer<typeof cursor>;

/** One workbook. If it could not hold everything, `next` is the next `after`. */
export type ExportedFile = {
  base64: string;
  count: number;
  next: ExportCursor | null;
};

export const transferOperations = {
  'client.previewImport': {
    access: 'manageClients',
    input: z.strictObject({
      /** Not trusted: the content tells the kind of file. */
      fileName: z.string().max(1000),
      base64: z
        .string()
        .max(Math.ceil(MAX_FILE_BYTES / 3) * 4, because('import_too_large'))
        .refine(text => !/[^\w+/=\s]/.test(text), because('import_damaged')),
      sheet: z.int().min(0).max(1000).nullish(),
    }),
    result: returns<ImportPreview>(),
  },
  /** Makes the missing cards, and adds to the others. Gives those that it wrote. */
  'client.import': {
    access: 'manageClients',
    input: z.strictObject({
      cards: z.array(cardDetails).min(1).max(IMPORT_LIMITS.cardsAtOnce),
    }),
    result: returns<{clients: Client[]}>(),
  },
  'export.clients': {
    access: 'ownSalon',
    input: z.strictObject({after: cursor.nullish()}),
    result: returns<ExportedFile>(),
  },
  'export.bookings': {
    access: 'ownSalon',
    input: z.strictObject({
      year: z.int().min(2000).max(2099).nullish(),
      after: cursor.nullish(),
    }),
    result: returns<ExportedFile>(),
  },
} satisfies StaffOperations;
