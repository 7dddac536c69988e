import {compact} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Shade} from '../../domain/calendar/layout';
import {formatSpan} from '../../domain/format';
import type {Absence} from '../../domain/model/schedule';
import {useAbsenceReasons} from '../../hooks/salon/useSalon';
import {themedStyles} from '../../hooks/useTheme';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {BLOCK_RADIUS, LINE_HEIGHT} from './BookingBlock';

type Box = {top: number; height: number};

type Props = Box & {kind: Shade['kind']; isNarrow: boolean};

export const ColumnShade = memo(function ColumnShade({
  kind,
  isNarrow,
  ...box
}: Props) {
  const {t} = useTranslation('calendar');
  const styles = useStyles();
  const hasRoom =
    box.height >= LINE_HEIGHT && !(isNarrow && kind === 'cleanup');
  return (
    <View
      testID={`shade-${kind}`}
      style={[styles.shade, kind === 'gap' ? styles.gap : styles.grey, box]}>
      {kind !== 'closed' && hasRoom && (
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={[styles.caption, kind === 'gap' && styles.overLines]}>
          {t(`shade.${kind}`)}
        </Text>
      )}
    </View>
  );
});

type AbsenceProps = Box & {
  absence: Absence;
  onOpen: (absence: Absence) => void;
};

/** Why a colleague is away is for those who may change it. */
export function AbsenceShade({absence, onOpen, ...box}: AbsenceProps) {
  const {id, from, to} = absence;
  const {t} = useTranslation('rota');
  const styles = useStyles();
  const reason = useAbsenceReasons().get(id);
  const words = compact([
    ...(reason ? [t(`kinds.${reason.kind}`), reason.note] : [t('away')]),
    from && to && formatSpan({from, to}),
  ]);
  const style = [styles.shade, styles.absence, box];
  const lines = words.slice(0, box.height / LINE_HEIGHT).map((line, index) => (
    <Text
      key={index}
      variant="caption"
      tone="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={index > 0 && styles.caption}>
      {line}
    </Text>
  ));
  return reason ? (
    <Touchable
      aria-label={words.join(', ')}
      onPress={() => onOpen(absence)}
      style={style}>
      {lines}
    </Touchable>
  ) : (
    <View style={style}>{lines}</View>
  );
}

const useStyles = themedStyles(({colors, tones, scheme}) => ({
  shade: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // See-through, so that the hour lines run on under it.
  grey: {
    backgroundColor:
      scheme === 'dark' ? colors.scrim : `${tones.neutral.vivid}29`,
  },
  gap: {marginLeft: 2, borderLeftWidth: 3, borderColor: tones.neutral.line},
  absence: {
    marginHorizontal: 2,
    borderWidth: 1,
    borderColor: tones.neutral.line,
    borderRadius: BLOCK_RADIUS,
    backgroundColor: tones.neutral.tint,
  },
  caption: {fontWeight: '500'},
  overLines: {paddingHorizontal: 2, backgroundColor: colors.card},
}));
