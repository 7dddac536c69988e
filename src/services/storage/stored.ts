import {Mutex} from 'es-toolkit';
import type {z} from 'zod';

const turn = new Mutex();

/** One job at a time, so that no earlier write can land after a wipe. */
export async function inTurn<Result>(job: () => Promise<Result>) {
  await turn.acquire();
  try {
    return await job();
  } finally {
    turn.release();
  }
}

/** Throws if the stored text is damaged. A missing one reads as null. */
export const parseStored = <Value>(
  schema: z.ZodType<Value>,
  text: string | null | undefined,
) => schema.parse(JSON.parse(text ?? 'null'));
