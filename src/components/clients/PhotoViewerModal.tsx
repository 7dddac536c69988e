import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Platform, StyleSheet, View} from 'react-native';
import {palettes} from '../../config/tokens';
import {serviceNamesOf} from '../../domain/diary/describe';
import {formatDate} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import type {ClientPhoto} from '../../domain/model/client';
import {toLocal} from '../../domain/salonClock';
import {useConfirmedAction} from '../../hooks/useAction';
import {useLayout} from '../../hooks/useLayout';
import {photoActions} from '../../store/photoStore';
import {useOpenQuestion} from '../../utils/confirm';
import {showToast} from '../../utils/toast';
import {Header} from '../common/Header';
import {IconButton} from '../common/IconButton';
import {OverlayHost} from '../common/OverlayHost';
import {ThemeProvider} from '../common/ThemeProvider';
import {PhotoDetailsSheet} from './PhotoDetailsSheet';
import {PhotoPager} from './PhotoPager';

type Props = {
  photos: readonly ClientPhoto[];
  photo: ClientPhoto;
  treatments: readonly Booking[];
  onTurn: (id: string) => void;
  onClose: () => void;
};

function DeleteButton({photo}: Pick<Props, 'photo'>) {
  const {t} = useTranslation(['clients', 'common']);
  const {run, isBusy} = useConfirmedAction(
    {
      title: t('photos.deleteTitle'),
      message: t('photos.deleteMessage'),
      confirmLabel: t('common:delete'),
      tone: 'danger',
      icon: 'trash-can-outline',
    },
    async () => {
      await photoActions.delete(photo);
      showToast({text: t('photos.deleted')});
    },
  );
  return (
    <IconButton
      icon="trash-can-outline"
      label={t('photos.delete')}
      disabled={isBusy}
      onPress={run}
    />
  );
}

export function PhotoViewerModal({
  photos,
  photo,
  treatments,
  onTurn,
  onClose,
}: Props) {
  const {t} = useTranslation('clients');
  const {width} = useLayout();
  const [isEditing, setEditing] = useState(false);
  const isCovered = useOpenQuestion() !== null || isEditing;
  const treatment = treatments.find(({id}) => id === photo.bookingId);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('photos.title')}
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}>
      <ThemeProvider scheme="dark">
        <View style={styles.viewer} onAccessibilityEscape={onClose}>
          <Header
            title={formatDate(
              treatment?.date ?? toLocal(photo.takenAt).date,
              'date',
            )}
            subtitle={treatment && serviceNamesOf(treatment)}
            onBack={onClose}
            actions={
              <>
                <IconButton
                  icon="pencil-outline"
                  label={t('photos.details')}
                  onPress={() => setEditing(true)}
                />
                <DeleteButton photo={photo} />
              </>
            }
          />
          {/* Its scroll offset holds only for one width and one list. */}
          <PhotoPager
            key={`${width} ${photos.length}`}
            photos={photos}
            photo={photo}
            width={width}
            onTurn={onTurn}
          />
        </View>
        <OverlayHost />
        {isEditing && (
          <PhotoDetailsSheet
            photo={photo}
            treatments={treatments}
            onClose={() => setEditing(false)}
          />
        )}
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: palettes.dark.colors.page},
});
