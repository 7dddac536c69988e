import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {likelyDuplicates} from '../domain/clients/search';
import {clientOperations} from '../domain/operations/clients';
import {toE164} from '../domain/phones';
import {clientsApi} from '../services/api/clientsApi';
import {receive} from '../store/salonStore';
import {newId} from '../utils/newId';
import {useCheckedForm} from './useCheckedForm';
import {useClientDirectory} from './useClientSearch';

const PHONE_NUMBER = /[+(]?\d[\d\s()/-]{3,}/;
const MAX_DUPLICATES = 3;

/** The form for a card of just a name and a number, begun from a search. */
export function useQuickClient(
  typed: string,
  onCreated: (clientId: string) => void,
) {
  const [id] = useState(newId);
  const directory = useClientDirectory();
  const form = useCheckedForm(
    clientOperations['client.create'].input,
    {
      id,
      fullName: typed
        .replace(PHONE_NUMBER, '')
        .trim()
        .replace(/(^|[\s-])\p{Ll}/gu, initial => initial.toUpperCase()),
      phone: PHONE_NUMBER.exec(typed)?.[0].trim() ?? '',
    },
    async input => {
      const {client} = await clientsApi.create(input);
      receive('clients', [client]);
      onCreated(client.id);
    },
  );
  const [fullName, phone] = useWatch({
    control: form.control,
    name: ['fullName', 'phone'],
  });
  const duplicates = likelyDuplicates(directory, {
    fullName,
    phone: phone && toE164(phone),
  })
    .filter(client => client.id !== id)
    .slice(0, MAX_DUPLICATES);
  return {...form, duplicates};
}
