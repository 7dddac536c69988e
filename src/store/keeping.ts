import type {Client} from '../domain/model/client';
import type {Tombstone} from '../domain/model/record';
import type {Staff} from '../domain/model/staff';
import {
  SYNCED_NAMES,
  type SyncedName,
  type SyncedRecords,
} from '../domain/model/synced';
import {receive} from './salonStore';

type Saved = {member?: Staff; client?: Client} & {
  [Name in SyncedName]?: (SyncedRecords[Name] | Tombstone)[];
};

/** Wraps a write so that its result is on screen ahead of the listener. */
export const keeping =
  <Input, Result extends Saved>(send: (input: Input) => Promise<Result>) =>
  async (input: Input) => {
    const result = await send(input);
    if (result.member) receive('staff', [result.member]);
    if (result.client) receive('clients', [result.client]);
    for (const name of SYNCED_NAMES) receive(name, result[name] ?? []);
    return result;
  };
