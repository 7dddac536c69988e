import {guestOperations} from '../../../src/domain/operations/guest';
import type {Operation} from '../../../src/domain/operations/operation';
import type {Context} from '../context';
import {guestHandlers} from '../handlers/guest';
import type {Request} from './callable';
import {checked, openEnvelope} from './input';

type AnyHandler = (input: unknown, context: Context) => Promise<unknown>;

export async function routeGuestCall(context: Context, request: Request) {
  const {op, input} = openEnvelope(guestOperations, request.data);
  const operation: Operation = guestOperations[op];
  // The compiler cannot tell that the schema and the handler share one `op`.
  const handle = guestHandlers[op] as AnyHandler;
  return handle(checked(operation.input, input), context);
}
