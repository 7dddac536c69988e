import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {radii} from '../../config/tokens';
import {formatDate} from '../../domain/format';
import type {ClientPhoto} from '../../domain/model/client';
import {toLocal} from '../../domain/salonClock';
import {imageUri} from '../../utils/imageUri';
import {Touchable} from '../common/Touchable';

type Props = {photo: ClientPhoto; onOpen: (id: string) => void};

/** A square as wide as its parent. */
export function SquareImage({base64}: {base64: string}) {
  return (
    <View aria-hidden style={styles.square}>
      <Image source={{uri: imageUri(base64)}} style={StyleSheet.absoluteFill} />
    </View>
  );
}

export function Thumbnail({photo, onOpen}: Props) {
  const {t} = useTranslation('clients');
  const about =
    photo.caption || formatDate(toLocal(photo.takenAt).date, 'date');
  return (
    <Touchable
      aria-label={t('photos.name', {about})}
      onPress={() => onOpen(photo.id)}
      style={styles.target}>
      <SquareImage base64={photo.thumbnail} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {borderRadius: radii.input},
  square: {aspectRatio: 1, overflow: 'hidden', borderRadius: radii.input},
});
