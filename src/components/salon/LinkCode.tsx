import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import {palettes, radii, shadows, spacing} from '../../config/tokens';
import {useAction} from '../../hooks/useAction';
import {device} from '../../services';
import {Button} from '../common/Button';

/** With its margin, which a printed code needs too. */
const SIZE = 212;
const MARGIN = 19;
const PRINT_SIZE = {width: 5 * SIZE, height: 5 * SIZE};

/** Dark on white in either theme, as not every camera reads the inverse. */
const {text: INK, card: PAPER} = palettes.light.colors;

type Props = {link: string; fileName: string};

export function LinkCode({link, fileName}: Props) {
  const {t} = useTranslation('salon', {keyPrefix: 'page'});
  const drawing = useRef<Svg>(null);
  const save = useAction((base64: string) =>
    device().files.save({fileName, mimeType: 'image/png', base64}),
  );
  return (
    <View style={styles.code}>
      <View accessible role="img" aria-label={t('qr')} style={styles.paper}>
        <QRCode
          value={link}
          size={SIZE}
          quietZone={MARGIN}
          color={INK}
          backgroundColor={PAPER}
          getRef={(svg: Svg | null) => {
            drawing.current = svg;
          }}
        />
      </View>
      <Button
        variant="quiet"
        icon="tray-arrow-down"
        label={t('saveQr')}
        onPress={() => drawing.current?.toDataURL(save.run, PRINT_SIZE)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  code: {alignSelf: 'center', marginBottom: -spacing.sm},
  paper: {
    overflow: 'hidden',
    borderRadius: radii.compact,
    boxShadow: shadows.raised,
  },
});
