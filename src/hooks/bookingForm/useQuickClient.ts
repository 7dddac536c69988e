import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {detailsFromSearch} from '../../domain/clients/details';
import {clientOperations} from '../../domain/operations/clients';
import {clientActions} from '../../store/clientActions';
import {newId} from '../../utils/newId';
import {useLikelyDuplicates} from '../clients/useClientSearch';
import {useCheckedForm} from '../useCheckedForm';

/** A new card with only a name and a number, started from a search. */
export function useQuickClient(
  typed: string,
  onCreated: (clientId: string) => void,
) {
  const [id] = useState(newId);
  const searched = detailsFromSearch(typed);
  const form = useCheckedForm(
    clientOperations['client.create'].input,
    {id, fullName: searched.fullName, phone: searched.phone ?? ''},
    async input => {
      await clientActions.create(input);
      onCreated(id);
    },
  );
  const [fullName, phone] = useWatch({
    control: form.control,
    name: ['fullName', 'phone'],
  });
  return {...form, duplicates: useLikelyDuplicates({id, fullName, phone})};
}
