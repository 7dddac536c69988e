import {z} from 'zod';

import {refuse} from '../../../src/domain/refusal';
import {isRefusalCode} from '../../../src/i18n/errorText';

/** The cleaned value, or a refusal that names the first wrong field. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  refuse(isRefusalCode(issue?.message) ? issue.message : 'invalid_input', {
    field: issue?.path.join('.'),
  });
}

const envelope = z.strictObject({
  op: z.string(),
  input: z.unknown().optional(),
});

const isKeyOf = <Table extends object>(
  table: Table,
  key: PropertyKey,
): key is keyof Table => Object.hasOwn(table, key);

/** Which of the operations a request asks for, and its unchecked input. */
export function openEnvelope<Table extends object>(
  operations: Table,
  data: unknown,
): {op: keyof Table; input: unknown} {
  const {op, input} = checked(envelope, data);
  if (!isKeyOf(operations, op)) refuse('unknown_operation', {field: 'op'});
  return {op, input: input ?? {}};
}
