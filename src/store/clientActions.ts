import {
  type CardDetails,
  detailsOf,
  editBetween,
} from '../domain/clients/details';
import {strictestRules} from '../domain/clients/sharedNumber';
import type {CheckedInput} from '../domain/operations';
import {isRefusal} from '../domain/refusal';
import {clientsApi} from '../services/api/clientsApi';
import {keeping} from './keeping';
import {useSalonStore} from './salonStore';

/** Sends the fields that differ from what the editor saw. */
async function update(id: string, seen: CardDetails, typed: CardDetails) {
  const edit = editBetween(seen, typed);
  if (edit) await keeping(clientsApi.update)({id, ...edit});
}

async function create(input: CheckedInput<'client.create'>) {
  try {
    await keeping(clientsApi.create)(input);
  } catch (error) {
    const saved = useSalonStore.getState().clients.get(input.id);
    if (!saved || !isRefusal(error, 'already_saved')) throw error;
    // An earlier try got through, so what she has typed since goes as an edit.
    const typed = {...detailsOf(saved), ...input};
    await update(input.id, saved, {
      ...typed,
      ...strictestRules([typed, saved]),
    });
  }
}

export const clientActions = {create, update};
