import {useRef} from 'react';
import {USUAL_OPENING_HOURS} from '../../domain/operations/openingHours';
import {salonOperations} from '../../domain/operations/salon';
import {isRefusal} from '../../domain/refusal';
import {proposeSlug} from '../../domain/slug';
import {salonApi} from '../../services/api/salonApi';
import {signInApi} from '../../services/api/signInApi';
import {useOnboardingStore} from '../../store/onboardingStore';
import {useCheckedForm} from '../useCheckedForm';

/** She has made or joined one on another device: that one opens instead. */
async function enterIfMember(error: unknown): Promise<never> {
  if (isRefusal(error, 'already_in_salon')) await signInApi.refresh();
  throw error;
}

export function useCreateSalon() {
  const proposed = useRef('');
  const form = useCheckedForm(
    salonOperations['salon.create'].input,
    {
      name: '',
      type: 'hair',
      city: '',
      ownerName: '',
      slug: '',
      hours: USUAL_OPENING_HOURS,
    },
    async input => {
      await salonApi.create(input).catch(enterIfMember);
      useOnboardingStore.setState({isNewSalon: true});
      await signInApi.refresh();
    },
  );

  /** The address follows the name until she writes one of her own. */
  function followName(name: string) {
    if (![proposed.current, ''].includes(form.getValues('slug'))) return;
    proposed.current = proposeSlug(name);
    form.setValue('slug', proposed.current);
    form.clearErrors('slug');
  }

  return {...form, followName};
}
