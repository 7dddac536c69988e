import {noop} from 'es-toolkit';
import {z} from 'zod';
import {device} from '..';
import {identity} from '../../domain/model/identity';
import {inTurn, parseStored} from './stored';

const KEY = 'session';

const session = z.union([identity, z.literal('signingOut'), z.null()]);

/** Who was signed in, which Firebase only tells after asking the network. */
export const lastSession = {
  read: () =>
    inTurn(async () =>
      parseStored(session, await device().storage.getItem(KEY)),
    ).catch(() => null),

  write: (value: z.infer<typeof session>) =>
    inTurn(() => {
      const {storage} = device();
      // A full store must not go on naming the previous person.
      return storage
        .setItem(KEY, JSON.stringify(value))
        .catch(() => storage.removeItem(KEY));
    }).catch(noop),
};
