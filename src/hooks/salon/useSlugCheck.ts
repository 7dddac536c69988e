import {skipToken, useQuery} from '@tanstack/react-query';
import {delay} from 'es-toolkit';
import {slugInput} from '../../domain/slug';
import {salonApi} from '../../services/api/salonApi';

const TYPING_PAUSE_MS = 400;

async function check(typed: string, signal: AbortSignal) {
  // The next letter cancels this wait, so only a pause reaches the server.
  await delay(TYPING_PAUSE_MS, {signal});
  const slug = slugInput.safeParse(typed).data;
  if (!slug) return 'invalid_slug';
  return (await salonApi.checkSlug({slug})).available ? 'free' : 'slug_taken';
}

/** Whether the address could be had. Saving checks again, so this may fail. */
export function useSlugCheck(typed: string) {
  const {data, isLoading} = useQuery({
    queryKey: ['slug', typed],
    queryFn: typed ? ({signal}) => check(typed, signal) : skipToken,
    gcTime: 0,
  });
  return isLoading ? 'checking' : data;
}
