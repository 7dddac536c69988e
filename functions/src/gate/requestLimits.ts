import type {Request} from 'firebase-functions/https';
import {z} from 'zod';
import type {StaffOp} from '../../../src/domain/operations';
import type {RefusalCode} from '../../../src/domain/refusal';

/** For a request as a whole. Each operation's schema bounds its own fields. */
const LIMITS = {
  bytes: 256 * 1024,
  /** Room for a file of 10 MB in base64. */
  bytesWithFile: 16 * 1024 * 1024,
  depth: 10,
  /** Fields and list items, at every depth together. */
  values: 5000,
};

/** To the SDK's decoder these are instructions, not fields. */
const RESERVED_KEYS = ['__proto__', '@type'];

const IMPORTS: StaffOp[] = ['client.previewImport', 'client.import'];

const callableBody = z.object({data: z.unknown()});
const importCall = z.object({op: z.literal(IMPORTS)});

export const isImport = (data: unknown) => importCall.safeParse(data).success;

const isContainer = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Goes level by level, and stops at the first limit that is passed. */
function problemOfShape(data: unknown): RefusalCode | null {
  let level = [data].filter(isContainer);
  let count = 0;
  for (let depth = 1; level.length > 0; depth += 1) {
    const below: unknown[] = [];
    for (const container of level) {
      const values: unknown[] = Array.isArray(container)
        ? container
        : Object.values(container);
      count += values.length;
      if (depth > LIMITS.depth || count > LIMITS.values)
        return 'request_too_large';
      if (RESERVED_KEYS.some(key => Object.hasOwn(container, key)))
        return 'unknown_field';
      below.push(...values);
    }
    level = below.filter(isContainer);
  }
  return null;
}

/** Why a request is not even to be decoded, if it is not. */
export function problemOf(
  request: Partial<Pick<Request, 'body' | 'rawBody'>>,
  bringsFile?: (data: unknown) => boolean,
): RefusalCode | null {
  const data = callableBody.safeParse(request.body).data?.data;
  const maxBytes = bringsFile?.(data) ? LIMITS.bytesWithFile : LIMITS.bytes;
  const bytes = request.rawBody?.length ?? 0;
  return bytes > maxBytes ? 'request_too_large' : problemOfShape(data);
}
