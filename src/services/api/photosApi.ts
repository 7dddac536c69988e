import {
  collection,
  getDocsFromServer,
  orderBy,
  query,
} from 'firebase/firestore';
import {type Client, clientPhoto} from '../../domain/model/client';
import type {InputOf, ResultOf} from '../../domain/operations';
import {refuseRead, salonRef} from './queries';
import {ifReachable} from './reach';
import {operation} from './request';
import {type OnProgress, upload} from './upload';

const DOWNLOAD_TIMEOUT_MS = 45_000;

export const photosApi = {
  add: (input: InputOf<'photo.add'>, onProgress: OnProgress) =>
    ifReachable('unreachable', () =>
      upload<ResultOf<'photo.add'>>('uploadPhoto', input, onProgress),
    ),
  get: operation('photo.get', DOWNLOAD_TIMEOUT_MS),
  update: operation('photo.update'),
  delete: operation('photo.delete'),

  /** Newest first. */
  async onCard(client: Pick<Client, 'id' | 'salonId'>) {
    const photos = collection(salonRef(client), 'clients', client.id, 'photos');
    const {docs} = await getDocsFromServer(
      query(photos, orderBy('takenAt', 'desc')),
    ).catch(refuseRead);
    return docs.map(snapshot => clientPhoto.parse(snapshot.data()));
  },
};
