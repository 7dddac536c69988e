import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {photoActions, type Upload} from '../../store/photoStore';
import {askToConfirm} from '../../utils/confirm';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {ProgressRing} from '../common/ProgressRing';
import {Row} from '../common/Row';
import {RowText} from '../common/RowText';
import {SquareImage} from './Thumbnail';

type Props = {upload: Upload};

export function UploadCard({upload: {input, progress, failure}}: Props) {
  const {t} = useTranslation(['clients', 'common']);
  const percent = Math.round(progress * 100);

  async function discard() {
    const isSure = await askToConfirm({
      title: t('photos.discardTitle'),
      message: t('photos.discardMessage'),
      confirmLabel: t('photos.discard'),
      tone: 'danger',
      icon: 'image-off-outline',
    });
    if (isSure) photoActions.discard(input.id);
  }

  return (
    <Card
      compact
      tone={failure ? 'danger' : 'info'}
      contentStyle={styles.content}>
      <Row gap="md" role={failure ? 'alert' : undefined}>
        <View style={styles.preview}>
          <SquareImage base64={input.base64} />
        </View>
        <RowText
          title={t(failure ? 'photos.failed' : 'photos.uploading')}
          hint={failure}
        />
        {!failure && (
          <ProgressRing
            label={t('photos.uploading')}
            value={percent}
            max={100}
            text={`${percent}%`}
            size={60}
          />
        )}
      </Row>
      {failure ? (
        <Row>
          <Button
            compact
            grow
            variant="secondary"
            tone="neutral"
            label={t('photos.discard')}
            onPress={discard}
          />
          <Button
            compact
            grow
            icon="refresh"
            label={t('common:retry')}
            onPress={() => photoActions.send(input)}
          />
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  preview: {width: 60},
});
