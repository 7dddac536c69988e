import {MINUTE_MS} from '../../domain/time';
import {operation} from './request';

/** A file of several megabytes may have to cross a mobile connection. */
const FILE_TIMEOUT_MS = 2 * MINUTE_MS;

export const transferApi = {
  preview: operation('client.previewImport', FILE_TIMEOUT_MS),
  import: operation('client.import', MINUTE_MS),
  exportClients: operation('export.clients', FILE_TIMEOUT_MS),
  exportBookings: operation('export.bookings', FILE_TIMEOUT_MS),
};
