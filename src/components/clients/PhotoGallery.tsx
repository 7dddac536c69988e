import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import type {Booking} from '../../domain/model/booking';
import type {Client} from '../../domain/model/client';
import type {Gallery} from '../../hooks/clients/usePhotos';
import {useLayout} from '../../hooks/useLayout';
import {Button} from '../common/Button';
import {LoadFailure} from '../common/LoadFailure';
import {Section} from '../common/Section';
import {SettingsRow} from '../common/SettingsRow';
import {Skeleton} from '../common/Skeleton';
import {AddPhotoSheet} from './AddPhotoSheet';
import {Thumbnail} from './Thumbnail';
import {UploadCard} from './UploadCard';

type Props = {
  client: Client;
  gallery: Gallery;
  treatments: readonly Booking[];
  onOpen: (id: string) => void;
};

export function PhotoGallery({client, gallery, treatments, onOpen}: Props) {
  const {t} = useTranslation('clients');
  const columns = useLayout().isDesk ? 5 : 4;
  const [isWhole, setWhole] = useState(false);
  const [isAdding, setAdding] = useState(false);
  const {photos, uploads, isLoading, failure, retry} = gallery;
  const shown = isWhole ? photos : photos.slice(0, 2 * columns);
  const more = photos.length - shown.length;
  const isEmpty = client.photoCount + photos.length + uploads.length === 0;
  const add = () => setAdding(true);

  return (
    <Section
      title={t('photos.title')}
      count={client.photoCount || undefined}
      action={
        isEmpty
          ? undefined
          : {
              label: t('photos.addShort'),
              icon: 'camera-plus-outline',
              onPress: add,
            }
      }>
      {isEmpty && (
        <SettingsRow
          icon="camera-plus-outline"
          title={t('photos.add')}
          hint={t('photos.emptyHint')}
          onPress={add}
        />
      )}
      {uploads.map(upload => (
        <UploadCard key={upload.input.id} upload={upload} />
      ))}
      {isLoading && <Skeleton rows={1} />}
      <LoadFailure
        title={t('photos.missing')}
        failure={failure}
        retry={retry}
      />
      {shown.length > 0 && (
        <View style={styles.grid}>
          {shown.map(photo => (
            <View
              key={photo.id}
              style={[styles.cell, {width: `${100 / columns}%`}]}>
              <Thumbnail photo={photo} onOpen={onOpen} />
            </View>
          ))}
        </View>
      )}
      {more > 0 && (
        <Button
          variant="quiet"
          icon="chevron-down"
          label={t('photos.showAll', {more})}
          onPress={() => setWhole(true)}
        />
      )}
      {isAdding && (
        <AddPhotoSheet
          clientId={client.id}
          treatments={treatments}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {padding: spacing.xs},
});
