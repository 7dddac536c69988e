import {z} from 'zod';

import {membership} from './staff';

/** Who is signed in, and where she works. */
export const identity = z.object({
  uid: z.string(),
  membership: membership.nullable(),
});

export type Identity = z.infer<typeof identity>;
