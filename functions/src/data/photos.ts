import type {ClientPhoto} from '../../../src/domain/model/client';
import type {SalonData} from './collections';
import {serverOnly} from './converter';

export const photosOf = ({clients}: SalonData, clientId: string) =>
  clients
    .doc(clientId)
    .collection('photos')
    .withConverter(serverOnly<ClientPhoto>());

/** The large copies by photo id: outside the cards, so a merge moves none. */
export const photoFiles = ({salon}: SalonData) =>
  salon.collection('photoFiles').withConverter(serverOnly<{jpeg: Buffer}>());
