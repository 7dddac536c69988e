import type {transferOperations} from '../../../../src/domain/operations/transfer';
import type {Handlers} from '../../gate/calls';
import {exportBookings, exportClients} from './export';
import {importClients} from './import';
import {previewImport} from './preview';

export const transferHandlers: Handlers<typeof transferOperations> = {
  'client.previewImport': previewImport,
  'client.import': importClients,
  'export.clients': exportClients,
  'export.bookings': exportBookings,
};
