import {useEffect, useEffectEvent} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {Client, ClientPhoto} from '../../domain/model/client';
import {device} from '../../services';
import {photosApi} from '../../services/api/photosApi';
import type {PhotoSource} from '../../services/device/types';
import {galleryKey, photoActions, useUploadStore} from '../../store/photoStore';
import {newId} from '../../utils/newId';
import {useAction} from '../useAction';
import {useServerData} from '../useServerData';

/** A card's photos, newest first, and those still on their way to it. */
export function useGallery(client: Client) {
  const {id, photoCount} = client;
  const uploads = useUploadStore(
    useShallow(all =>
      Object.values(all).filter(({input}) => input.clientId === id),
    ),
  );
  const {data, ...loading} = useServerData(
    galleryKey(id),
    () => photosApi.onCard(client),
    {
      enabled: photoCount > 0,
    },
  );

  const followOthers = useEffectEvent((count: number) => {
    const isOwnUpload = uploads.some(({failure}) => !failure);
    if (data && data.length !== count && !isOwnUpload) loading.retry?.();
  });
  useEffect(() => followOthers(photoCount), [photoCount]);

  return {...loading, photos: data ?? [], uploads};
}

export type Gallery = ReturnType<typeof useGallery>;

export const useLargePhoto = ({id, clientId}: ClientPhoto, enabled: boolean) =>
  useServerData(['largePhoto', id], () => photosApi.get({id, clientId}), {
    enabled,
    staleTime: Infinity,
  });

/** Picks a photo and starts sending it. */
export const useAddPhoto = (
  place: Pick<ClientPhoto, 'clientId' | 'bookingId'>,
  onPicked: () => void,
) =>
  useAction(async (source: PhotoSource) => {
    const picked = await device().photos.pick(source);
    if (!picked) return;
    void photoActions.send({...place, ...picked, id: newId()});
    onPicked();
  });
