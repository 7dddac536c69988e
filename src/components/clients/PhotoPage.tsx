import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../config/tokens';
import type {ClientPhoto} from '../../domain/model/client';
import {useLargePhoto} from '../../hooks/clients/usePhotos';
import {useTheme} from '../../hooks/useTheme';
import {imageUri} from '../../utils/imageUri';
import {LoadFailure} from '../common/LoadFailure';

type Props = {
  photo: ClientPhoto;
  size: Record<'width' | 'height', number>;
  isInFront: boolean;
};

/** The thumbnail stands in until the large copy arrives. */
export function PhotoPage({photo, size, isInFront}: Props) {
  const {t} = useTranslation(['clients', 'common']);
  const {colors} = useTheme();
  const {data, isLoading, failure, retry} = useLargePhoto(photo, isInFront);
  return (
    <View style={[styles.page, size]}>
      <Image
        aria-hidden
        testID={data && isInFront ? 'large-photo' : undefined}
        source={{uri: imageUri(data?.base64 ?? photo.thumbnail)}}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
      {isLoading && (
        <ActivityIndicator
          size="large"
          color={colors.text}
          aria-label={t('common:loading')}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.notice}>
        <LoadFailure
          title={t('photos.largeMissing')}
          failure={failure}
          retry={retry}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {alignItems: 'center', justifyContent: 'flex-end'},
  notice: {width: '100%', maxWidth: sizes.dialog, padding: spacing.lg},
});
