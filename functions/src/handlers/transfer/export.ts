import {FieldPath, type Query} from 'firebase-admin/firestore';
import {detailsOf} from '../../../../src/domain/clients/details';
import type {Booking} from '../../../../src/domain/model/booking';
import type {Client} from '../../../../src/domain/model/client';
import type {
  ExportCursor,
  ExportedFile,
} from '../../../../src/domain/operations/transfer';
import {toInstant} from '../../../../src/domain/salonClock';
import {serverOnly} from '../../data/converter';
import type {Handler} from '../../gate/calls';
import {
  BOOKING_FIELDS,
  bookingColumns,
  CLIENT_COLUMNS,
} from '../../transfer/exportColumns';
import {type ExportColumn, startWorkbook} from '../../transfer/writeWorkbook';
import {translate} from '../../translate';

const PAGE_SIZE = 500;

type Export<Item> = {
  name: string;
  columns: ExportColumn<Item>[];
  records: AsyncIterable<[Item, ExportCursor]>;
  /** How much of a file an item fills, out of `capacity`. */
  weigh: (item: Item) => number;
  capacity: number;
};

/** A page at a time, so that memory holds no more than one. */
async function* inOrder<
  Field extends string,
  Item extends Record<Field, string>,
>(
  query: Query<Item>,
  field: Field,
  after?: ExportCursor | null,
): AsyncGenerator<[Item, ExportCursor]> {
  const page = query
    .orderBy(field)
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  for (let cursor = after; ;) {
    const {docs} = await (cursor ? page.startAfter(...cursor) : page).get();
    for (const doc of docs) {
      const item = doc.data();
      cursor = [item[field], doc.id];
      yield [item, cursor];
    }
    if (docs.length < PAGE_SIZE) return;
  }
}

async function fillFile<Item>({
  name,
  columns,
  records,
  weigh,
  capacity,
}: Export<Item>): Promise<ExportedFile> {
  const workbook = await startWorkbook(name, columns);
  let [count, weight] = [0, 0];
  let last: ExportCursor | null = null;
  const finish = async (next: ExportCursor | null) => ({
    base64: (await workbook.finish()).toString('base64'),
    count,
    next,
  });

  for await (const [item, cursor] of records) {
    if (weight >= capacity) return finish(last);
    workbook.add(item);
    count += 1;
    weight += weigh(item);
    last = cursor;
  }
  return finish(null);
}

const t = translate('clientImport');

/** About what its row unpacks to: the markup, and the text once it is escaped. */
const unpackedSize = (card: Client) =>
  900 +
  Buffer.byteLength(
    Object.values(detailsOf(card))
      .join('')
      .replace(/["&'<>_]/g, '_x0000_'),
  );

/** Each file stays within the import's limits, so that it can be brought back. */
export const exportClients: Handler<'export.clients'> = ({after}, {data}) =>
  fillFile<Client>({
    name: t('export.clients.title'),
    columns: CLIENT_COLUMNS,
    // A tombstone has no name, so ordering by it leaves only cards.
    records: inOrder(
      data.clients.withConverter(serverOnly<Client>()),
      'fullName',
      after,
    ),
    weigh: unpackedSize,
    capacity: 8_000_000,
  });

const startOfYear = (year: number) =>
  new Date(toInstant(`${year}-01-01`, 0)).toISOString();

export const exportBookings: Handler<'export.bookings'> = async (
  {year, after},
  {data, read},
) => {
  const all = data.bookings
    .select('start', ...BOOKING_FIELDS)
    .withConverter(serverOnly<Booking>());
  const wanted = year
    ? all
        .where('start', '>=', startOfYear(year))
        .where('start', '<', startOfYear(year + 1))
    : all;
  return fillFile<Booking>({
    name: t('export.bookings.title'),
    columns: bookingColumns(await read.list(data.staff)),
    records: inOrder(wanted, 'start', after),
    // A long note takes the memory of several bookings.
    weigh: ({note, formula}) => 1 + Math.floor((note + formula).length / 400),
    capacity: 20_000,
  });
};
