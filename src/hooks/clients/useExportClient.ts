import {chunk, sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import type {Client, ClientPhoto} from '../../domain/model/client';
import type {ResultOf} from '../../domain/operations';
import {plainWords} from '../../domain/text';
import {device} from '../../services';
import {clientsApi} from '../../services/api/clientsApi';
import {photosApi} from '../../services/api/photosApi';
import {readBase64} from '../../services/device/readBase64';
import {useSalonStore} from '../../store/salonStore';
import {recordPage} from '../../utils/recordPage';
import {useAction} from '../useAction';

/** More at full size would not fit a phone's memory. */
const PHOTOS_PER_FILE = 40;

async function fetchRecord(id: string) {
  const pages: ResultOf<'client.record'>[] = [];
  do {
    pages.push(await clientsApi.record({id, after: pages.at(-1)?.next}));
  } while (pages.at(-1)?.next);
  return {
    bookings: sortBy(
      pages.flatMap(page => page.bookings),
      ['start'],
    ),
    texts: sortBy(
      pages.flatMap(page => page.texts),
      ['dueAt'],
    ),
  };
}

async function withLargeCopies(photos: readonly ClientPhoto[]) {
  const fetched = [];
  for (const photo of photos) {
    const {id, clientId} = photo;
    fetched.push({...photo, ...(await photosApi.get({id, clientId}))});
  }
  return fetched;
}

/** Saves all that is kept about her, as a page that opens anywhere. */
export function useExportClient(client: Client, onSaved: () => void) {
  const {t} = useTranslation('clients');
  return useAction(async () => {
    const [record, photos] = await Promise.all([
      fetchRecord(client.id),
      photosApi.onCard(client),
    ]);
    const {staff, salon} = useSalonStore.getState();
    const [first = [], ...further] = chunk(photos, PHOTOS_PER_FILE);

    for (const [index, part] of [first, ...further].entries()) {
      const title = t(further.length > 0 ? 'export.part' : 'export.title', {
        name: client.fullName,
        part: index + 1,
      });
      const page = recordPage({
        ...record,
        title,
        salonName: salon?.name ?? '',
        client,
        staff,
        photos: await withLargeCopies(part),
      });
      const outcome = await device().files.save({
        fileName: `${plainWords(title).join('-')}.html`,
        mimeType: 'text/html',
        base64: await readBase64(new Blob([page])),
      });
      if (outcome === 'cancelled') return;
    }
    onSaved();
  });
}
