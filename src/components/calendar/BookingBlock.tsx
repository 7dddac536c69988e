import {compact, memoize} from 'es-toolkit';
import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {memberTone, sizes, spacing, typeScale} from '../../config/tokens';
import {serviceNamesOf} from '../../domain/diary/describe';
import {formatSpan, formatTime} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import {visitSpan} from '../../domain/schedule/footprint';
import {selectShortName} from '../../hooks/booking/useGuestName';
import {useTheme} from '../../hooks/useTheme';
import {i18n} from '../../i18n';
import {useSalonStore} from '../../store/salonStore';
import {statusLook} from '../booking/statusLook';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

export const BLOCK_RADIUS = 8;
export const LINE_HEIGHT = 14;
export const NARROW = 76;
const ROOMY = 180;
const NAME_HEIGHT = 16;

const lookOf = memoize(statusLook);

type Props = {
  booking: Booking;
  top: number;
  left: number;
  width: number;
  height: number;
  /** Without it, the block takes a colour from its first service. */
  memberColor: number | undefined;
  /** The part after a developing gap. */
  isContinued: boolean;
  isLifted: boolean;
  onOpen: (booking: Booking) => void;
};

const WARNING_SIGN = {icon: 'alert', tone: 'danger'} as const;

const linesUnder = (height: number, nameHeight: number, lineHeight: number) =>
  Math.floor((height - nameHeight - spacing.xs) / lineHeight);

/** Single lines, each cut short if need be, since wrapping would split words. */
function detailsOf(booking: Booking, isNarrow: boolean, lines: number) {
  const [start, services] = [formatTime(booking.time), serviceNamesOf(booking)];
  if (isNarrow) return [start, services];
  if (lines <= 1) return [`${start} ${services}`];
  const span = formatSpan(visitSpan(booking));
  return booking.services.length < lines
    ? [span, ...booking.services.map(line => line.nameSnapshot)]
    : [span, services];
}

// A page has dozens of these, so it is as few elements as will do.
export const BookingBlock = memo(function BookingBlock({
  booking,
  top,
  left,
  width,
  height,
  memberColor,
  isContinued,
  isLifted,
  onOpen,
}: Props) {
  const theme = useTheme();
  const {name, warning, colorIndex} = useSalonStore(
    useShallow(state => ({
      name: selectShortName(state, booking),
      warning: state.clients.get(booking.clientId ?? '')?.warning,
      colorIndex:
        memberColor ??
        state.services.get(booking.services[0]?.serviceId ?? '')?.sortOrder,
    })),
  );
  const {status} = booking;
  const look = lookOf(status);
  const tone = memberTone(theme, colorIndex ?? 0);
  const isOver = status === 'done' || status === 'no_show';
  const isNarrow = width < NARROW;
  const isRoomy = width >= ROOMY && height >= sizes.target;
  const span = formatSpan(visitSpan(booking));
  const services = serviceNamesOf(booking);
  const continued = isContinued && i18n.t('calendar:continued');
  const sign = status === 'confirmed' ? !!warning && WARNING_SIGN : look;
  const spareLines = isRoomy
    ? linesUnder(height, typeScale.button.lineHeight, typeScale.hint.lineHeight)
    : linesUnder(height, NAME_HEIGHT, LINE_HEIGHT);
  const details = continued
    ? [continued]
    : detailsOf(booking, isNarrow, spareLines);
  // A narrow block gives its last line to the sign.
  const shown = details.slice(
    0,
    Math.max(0, spareLines - (isNarrow && sign ? 1 : 0)),
  );

  return (
    <Touchable
      testID={isContinued ? undefined : `block-${booking.id}`}
      aria-label={compact([
        name,
        span,
        services,
        look.label,
        warning,
        continued,
      ]).join(', ')}
      onPress={() => onOpen(booking)}
      style={[
        styles.block,
        isNarrow && styles.narrow,
        isRoomy && styles.roomy,
        status === 'pending' && styles.pending,
        isLifted && styles.lifted,
        {
          top: top + 1,
          left: left + 2,
          width: width - 2,
          height: Math.max(NAME_HEIGHT, height - 2),
          paddingTop: height < NAME_HEIGHT + LINE_HEIGHT + 6 ? 0 : 3,
          borderColor: isOver ? tone.line : tone.vivid,
          backgroundColor:
            isOver || status === 'pending' ? tone.wash : tone.tint,
        },
      ]}>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[
          isNarrow ? styles.narrowName : styles.name,
          isRoomy && styles.roomyName,
          !isNarrow && sign && styles.besideSign,
          status === 'no_show' && styles.struck,
          {color: isOver ? theme.colors.muted : theme.colors.text},
        ]}>
        {name}
      </Text>
      {shown.map((detail, index) => (
        <Text
          key={index}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={[
            styles.detail,
            isRoomy && styles.roomyDetail,
            {color: isOver ? theme.colors.muted : tone.text},
          ]}>
          {detail}
        </Text>
      ))}
      {sign && (
        <View style={isNarrow ? styles.lowSign : styles.sign}>
          <Icon name={sign.icon} tone={sign.tone} size={14} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingLeft: 5,
    paddingRight: 2,
    borderLeftWidth: 3,
    borderRadius: BLOCK_RADIUS,
    outlineOffset: 0,
  },
  narrow: {
    paddingLeft: 2,
    paddingRight: 0,
    borderLeftWidth: 2,
    borderRadius: 6,
  },
  pending: {borderWidth: 1, borderLeftWidth: 1, borderStyle: 'dashed'},
  lifted: {opacity: 0.35},
  name: {fontSize: 13, lineHeight: NAME_HEIGHT, fontWeight: '700'},
  narrowName: {
    fontSize: 11,
    lineHeight: NAME_HEIGHT,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  roomy: {paddingLeft: spacing.sm},
  roomyName: typeScale.button,
  roomyDetail: typeScale.hint,
  besideSign: {paddingRight: 14},
  struck: {textDecorationLine: 'line-through'},
  detail: {fontSize: 11, lineHeight: LINE_HEIGHT, fontWeight: '500'},
  sign: {position: 'absolute', top: 3, right: 3},
  lowSign: {position: 'absolute', bottom: 1, right: 1},
});
