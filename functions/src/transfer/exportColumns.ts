import type {CardDetails, CardField} from '../../../src/domain/clients/details';
import type {Booking} from '../../../src/domain/model/booking';
import type {Staff} from '../../../src/domain/model/staff';
import {translate} from '../translate';
import type {ExportColumn} from './writeWorkbook';

const t = translate('clientImport');
const bookingText = translate('booking');

const cardColumn = (
  field: CardField,
  width: number,
): ExportColumn<CardDetails> => ({
  title: t(`roles.${field}`),
  width,
  value({[field]: value}) {
    if (typeof value !== 'boolean') return value;
    return t(value ? 'workbook.yes' : 'workbook.no');
  },
});

export const CLIENT_COLUMNS = [
  cardColumn('fullName', 28),
  cardColumn('phone', 17),
  cardColumn('email', 30),
  cardColumn('warning', 28),
  cardColumn('preferences', 36),
  cardColumn('notes', 48),
  cardColumn('shortName', 14),
  cardColumn('smsOptIn', 13),
  cardColumn('barredOnline', 23),
];

/** All that the columns below read, so that the rest need not be fetched. */
export const BOOKING_FIELDS = [
  'date',
  'time',
  'clientName',
  'clientDeleted',
  'walkInName',
  'staffId',
  'services',
  'totalDurationMin',
  'totalPriceHuf',
  'status',
  'payment',
  'source',
  'note',
  'formula',
  'reason',
] as const;

type Exported = Pick<Booking, (typeof BOOKING_FIELDS)[number]>;

const guestOf = ({clientDeleted, clientName, walkInName}: Exported) =>
  clientDeleted
    ? bookingText('guest.deleted')
    : (clientName ?? walkInName ?? bookingText('guest.walkIn'));

const column = (
  title: string,
  width: number,
  value: ExportColumn<Exported>['value'],
  format?: string,
) => ({title, width, value, format});

export function bookingColumns(team: Staff[]): ExportColumn<Exported>[] {
  const names = new Map(team.map(({id, name}) => [id, name]));
  return [
    column(
      t('workbook.date'),
      13,
      ({date}) => new Date(date),
      'yyyy\\.mm\\.dd\\.',
    ),
    column(t('workbook.time'), 10, ({time}) => time),
    column(t('workbook.guest'), 28, guestOf),
    column(t('workbook.member'), 22, ({staffId}) => names.get(staffId) ?? null),
    column(t('workbook.services'), 36, ({services}) =>
      services.map(({nameSnapshot}) => nameSnapshot).join(', '),
    ),
    column(t('workbook.minutes'), 17, row => row.totalDurationMin, '0'),
    column(t('workbook.price'), 11, row => row.totalPriceHuf, '#,##0'),
    column(t('workbook.status'), 16, row =>
      bookingText(`status.${row.status}`),
    ),
    column(
      t('workbook.payment'),
      12,
      ({payment}) => payment && bookingText(`payment.${payment}`),
    ),
    column(t('workbook.source'), 19, row =>
      bookingText(`source.${row.source}`),
    ),
    column(t('workbook.note'), 36, ({note}) => note),
    column(t('workbook.formula'), 36, ({formula}) => formula),
    column(t('workbook.reason'), 28, ({reason}) => reason),
  ];
}
