import {pick} from 'es-toolkit';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {cardDetails, type CardDetails} from '../../domain/clients/details';
import {likelyDuplicates} from '../../domain/clients/search';
import {client as storedClient} from '../../domain/model/client';
import {formatPhone} from '../../domain/phones';
import {isRefusal} from '../../domain/refusal';
import {clientActions} from '../../store/clientActions';
import {askToConfirm} from '../../utils/confirm';
import {newId} from '../../utils/newId';
import {useCheckedForm} from '../useCheckedForm';
import {useClientDirectory} from './useClientSearch';

const collisionDetails = z.object({
  fields: z.array(cardDetails.keyof()),
  client: storedClient,
});

/** Where somebody else's edit, now on `client`, met the `typed` one. */
export type Collision = z.output<typeof collisionDetails> & {
  typed: CardDetails;
};

/** Asks whether to go on, if a new card would probably repeat one. */
function useDuplicateQuestion() {
  const {t} = useTranslation('clients');
  const directory = useClientDirectory();
  return async (id: string, typed: CardDetails) => {
    const twin = likelyDuplicates(directory, typed).find(
      card => card.id !== id,
    );
    return (
      !twin ||
      askToConfirm({
        title: t('duplicate.title'),
        message: t('duplicate.message', {
          name: twin.fullName,
          phone: twin.phone ? formatPhone(twin.phone) : t('noPhone'),
        }),
        confirmLabel: t('duplicate.confirm'),
        tone: 'warning',
        icon: 'account-multiple-outline',
      })
    );
  };
}

type Options = {
  /** Absent for a new card. */
  clientId: string | undefined;
  initial: CardDetails;
  onSaved: (clientId: string) => void;
};

export function useClientForm({clientId, initial, onSaved}: Options) {
  const [id] = useState(() => clientId ?? newId());
  const seen = useRef(initial);
  const [collision, setCollision] = useState<Collision>();
  const isMeantAsNew = useDuplicateQuestion();

  async function update(typed: CardDetails) {
    try {
      await clientActions.update(id, seen.current, typed);
      onSaved(id);
    } catch (error) {
      if (!isRefusal(error, 'card_changed')) throw error;
      setCollision({...collisionDetails.parse(error.details), typed});
    }
  }

  async function create(typed: CardDetails) {
    if (!(await isMeantAsNew(id, typed))) return;
    await clientActions.create({id, ...typed});
    onSaved(id);
  }

  const form = useCheckedForm(
    cardDetails,
    {...initial, phone: initial.phone && formatPhone(initial.phone)},
    clientId ? update : create,
  );

  return {
    ...form,
    id,
    collision,
    dismissCollision: () => setCollision(undefined),
    /** Saves again, with her choices for the fields that collided. */
    settle({fields, client}: Collision, chosen: CardDetails) {
      seen.current = {...seen.current, ...pick(client, fields)};
      for (const field of fields) form.setValue(field, chosen[field]);
      setCollision(undefined);
      form.submit();
    },
  };
}
