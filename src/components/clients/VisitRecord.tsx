import {useState} from 'react';
import type {Client} from '../../domain/model/client';
import {
  type ClientHistory,
  useOpenBookings,
} from '../../hooks/clients/useClientHistory';
import {useGallery} from '../../hooks/clients/usePhotos';
import {useToday} from '../../hooks/useNow';
import {OpenBookings} from './OpenBookings';
import {PhotoGallery} from './PhotoGallery';
import {PhotoViewerModal} from './PhotoViewerModal';
import {Treatments} from './Treatments';

type Props = {client: Client; history: ClientHistory};

/** What is booked for her, what was done, and how it looked. */
export function VisitRecord({client, history}: Props) {
  const today = useToday();
  const gallery = useGallery(client);
  const open = useOpenBookings(client);
  const [viewedId, setViewedId] = useState<string>();
  const {photos} = gallery;
  const viewed = photos.find(({id}) => id === viewedId);
  const treatments = [
    ...open.filter(({date}) => date === today),
    ...history.bookings.filter(({status}) => status === 'done'),
  ];

  return (
    <>
      <OpenBookings bookings={open} />
      <PhotoGallery
        client={client}
        gallery={gallery}
        treatments={treatments}
        onOpen={setViewedId}
      />
      <Treatments history={history} photos={photos} onOpenPhoto={setViewedId} />
      {viewed && (
        <PhotoViewerModal
          photos={photos}
          photo={viewed}
          treatments={treatments}
          // A scroll's last event may come after the viewer has been closed.
          onTurn={id => setViewedId(current => current && id)}
          onClose={() => setViewedId(undefined)}
        />
      )}
    </>
  );
}
