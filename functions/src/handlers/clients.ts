import {newClient} from '../../../src/domain/clients/cards';
import {isLive} from '../../../src/domain/model/record';
import type {clientOperations} from '../../../src/domain/operations/clients';
import {canSeeClient, demand} from '../../../src/domain/permissions';
import {refuse} from '../../../src/domain/refusal';
import {transact} from '../data/salonScope';
import type {Handlers} from '../gate/calls';

export const clientHandlers: Handlers<typeof clientOperations> = {
  'client.create': (input, call) =>
    transact(call, async ({salonId, tx, data, read, now}) => {
      const ref = data.clients.doc(input.id);
      const stored = await read.stored(ref);
      if (stored) {
        if (!isLive(stored)) refuse('client_not_found');
        demand(canSeeClient(call.member, stored));
        return {client: stored};
      }
      const staffIds = [call.member.id];
      const client = newClient({...input, salonId, staffIds}, now);
      tx.create(ref, client);
      return {client};
    }),
};
