import type {SyncedName, SyncedRecords} from '../domain/model/synced';
import {receive} from './salonStore';

/** Wraps a write so that its result is on screen ahead of the listener. */
export const keeping =
  <Name extends SyncedName>(name: Name) =>
  <Input, Result extends Record<Name, SyncedRecords[Name][]>>(
    send: (input: Input) => Promise<Result>,
  ) =>
  async (input: Input) => {
    const result = await send(input);
    receive(name, result[name]);
    return result;
  };
