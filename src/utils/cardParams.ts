import {z} from 'zod';

/** The client screens' route parameters, which an address bar can garble. */
export const cardParams = z
  .object({clientId: z.string(), searched: z.string()})
  .partial()
  .catch({});
