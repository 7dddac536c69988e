import type {clientOperations} from '../../../../src/domain/operations/clients';
import type {Handlers} from '../../gate/calls';
import {deleteClient} from './delete';
import {mergeClients} from './merge';
import {readRecord, readSpend} from './reads';
import {createClient, updateClient} from './save';

export const clientHandlers: Handlers<typeof clientOperations> = {
  'client.create': createClient,
  'client.update': updateClient,
  'client.delete': deleteClient,
  'client.merge': mergeClients,
  'client.spend': readSpend,
  'client.record': readRecord,
};
