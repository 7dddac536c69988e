import {z} from 'zod';
import {backend} from '..';
import {Refusal, refuse} from '../../domain/refusal';
import {MINUTE_MS} from '../../domain/time';
import {toRefusal} from './request';

const TIMEOUT_MS = 2 * MINUTE_MS;

const answer = z.object({
  result: z.unknown().optional(),
  error: z
    .object({message: z.string(), details: z.unknown().optional()})
    .optional(),
});

/** Gets how much has been sent, from 0 to 1. */
export type OnProgress = (share: number) => void;

const post = (
  url: string,
  token: string,
  body: string,
  onProgress: OnProgress,
) =>
  new Promise<unknown>((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('POST', url);
    xhr.setRequestHeader('Authorization', `Bearer ${token}`);
    xhr.setRequestHeader('Content-Type', 'application/json');
    xhr.responseType = 'json';
    xhr.timeout = TIMEOUT_MS;
    xhr.upload.onprogress = ({loaded, total}) => onProgress(loaded / total);
    xhr.onload = () => resolve(xhr.response);
    xhr.onerror = xhr.ontimeout = () => reject(new Refusal('unreachable'));
    xhr.send(body);
  });

/** A `request` that reports its progress, which the SDK's `fetch` cannot. */
export async function upload<Result>(
  name: string,
  data: unknown,
  onProgress: OnProgress,
): Promise<Result> {
  const {auth, functionsUrl} = backend();
  const user = auth.currentUser ?? refuse('unauthenticated');
  const token = await user.getIdToken().catch(() => refuse('unreachable'));
  const response = await post(
    `${functionsUrl}/${name}`,
    token,
    JSON.stringify({data}),
    onProgress,
  );
  const {result, error} =
    answer.safeParse(response).data ?? refuse('unreachable');
  if (error) throw toRefusal(error);
  return result as Result;
}
