import {omit} from 'es-toolkit';
import {create} from 'zustand';
import type {ClientPhoto} from '../domain/model/client';
import type {InputOf} from '../domain/operations';
import {isRefusal} from '../domain/refusal';
import {errorText} from '../i18n/errorText';
import {photosApi} from '../services/api/photosApi';
import {queryClient} from './queryClient';
import {useSessionStore} from './sessionStore';

export type Upload = {
  input: InputOf<'photo.add'>;
  /** From 0 to 1. */
  progress: number;
  failure?: string;
};

/** Photos not yet saved, by id. They outlast the screen that they were taken on. */
export const useUploadStore = create<Record<string, Upload>>(() => ({}));

useSessionStore.subscribe(({identity}) => {
  if (!identity?.membership) useUploadStore.setState({}, true);
});

export const galleryKey = (clientId: string) => ['photos', clientId];

const changeGallery = (
  clientId: string,
  change: (photos: ClientPhoto[]) => ClientPhoto[],
) =>
  queryClient.setQueriesData<ClientPhoto[]>(
    {queryKey: galleryKey(clientId)},
    (photos = []) => change(photos),
  );

const report = (id: string, news: Partial<Upload>) =>
  useUploadStore.setState(({[id]: upload}) =>
    upload ? {[id]: {...upload, ...news}} : {},
  );

const discard = (id: string) =>
  useUploadStore.setState(uploads => omit(uploads, [id]), true);

export const photoActions = {
  discard,

  /** A failure stays in the store, to be sent again or discarded. */
  async send(input: Upload['input']) {
    const {id, clientId} = input;
    useUploadStore.setState({[id]: {input, progress: 0}});
    try {
      const {photo} = await photosApi.add(input, progress =>
        report(id, {progress}),
      );
      changeGallery(clientId, photos => [
        photo,
        ...photos.filter(each => each.id !== id),
      ]);
      discard(id);
    } catch (error) {
      report(id, {failure: errorText(error)});
    }
  },

  async update(input: InputOf<'photo.update'>) {
    const {id, clientId} = input;
    try {
      const {photo} = await photosApi.update(input);
      changeGallery(clientId, photos =>
        photos.map(each => (each.id === id ? photo : each)),
      );
    } catch (error) {
      if (isRefusal(error, 'photo_changed')) {
        await queryClient.invalidateQueries({queryKey: galleryKey(clientId)});
      }
      throw error;
    }
  },

  async delete({id, clientId}: ClientPhoto) {
    await photosApi.delete({id, clientId});
    changeGallery(clientId, photos => photos.filter(each => each.id !== id));
  },
};
