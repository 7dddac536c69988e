import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../../config/tokens';
import type {ClientPhoto} from '../../domain/model/client';
import {IconButton} from '../common/IconButton';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {PhotoPage} from './PhotoPage';

type Props = {
  photos: readonly ClientPhoto[];
  photo: ClientPhoto;
  width: number;
  onTurn: (id: string) => void;
};

/** Turned by a swipe or by its arrows. */
export function PhotoPager({photos, photo, width, onTurn}: Props) {
  const {t} = useTranslation('clients');
  const {bottom} = useSafeAreaInsets();
  const list = useRef<FlatList<ClientPhoto>>(null);
  const index = photos.indexOf(photo);
  const [firstIndex] = useState(index);
  const [height, setHeight] = useState(0);
  const step = (by: number) =>
    list.current?.scrollToIndex({index: index + by, animated: false});

  return (
    <>
      <FlatList
        ref={list}
        horizontal
        pagingEnabled
        tabIndex={0}
        data={photos}
        windowSize={3}
        initialNumToRender={1}
        initialScrollIndex={firstIndex}
        showsHorizontalScrollIndicator={false}
        getItemLayout={(_, at) => ({
          index: at,
          length: width,
          offset: at * width,
        })}
        renderItem={({item}) => (
          <PhotoPage
            photo={item}
            size={{width, height}}
            isInFront={item === photo}
          />
        )}
        style={styles.fill}
        onLayout={({nativeEvent: {layout}}) => setHeight(layout.height)}
        onScroll={({nativeEvent: {contentOffset}}) => {
          const inFront = photos[Math.round(contentOffset.x / width)];
          if (inFront) onTurn(inFront.id);
        }}
      />
      <Row style={[styles.foot, {marginBottom: bottom}]}>
        <IconButton
          icon="chevron-left"
          tone="neutral"
          label={t('photos.previous')}
          disabled={index === 0}
          onPress={() => step(-1)}
        />
        <View aria-live="polite" style={styles.fill}>
          {photo.caption ? (
            <Text variant="item" align="center">
              {photo.caption}
            </Text>
          ) : null}
          <Text variant="hint" tone="muted" align="center">
            {t('photos.position', {current: index + 1, total: photos.length})}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          tone="neutral"
          label={t('photos.next')}
          disabled={index === photos.length - 1}
          onPress={() => step(1)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  foot: {
    width: '100%',
    maxWidth: sizes.readable,
    alignSelf: 'center',
    padding: spacing.lg,
  },
  fill: {flex: 1},
});
