import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {memberTone, radii, spacing} from '../../config/tokens';
import {formatDate, formatSpan, formatTime} from '../../domain/format';
import type {Staff} from '../../domain/model/staff';
import type {RotaDay} from '../../domain/schedule/rotaWeek';
import {useAbsenceReasons} from '../../hooks/salon/useSalon';
import {useLayout} from '../../hooks/useLayout';
import {themedStyles, useTheme} from '../../hooks/useTheme';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {absenceLook} from './describe';

type Props = {
  member: Staff;
  day: RotaDay;
  showsLoad: boolean;
  onPress: () => void;
};

/** Why she is not there at all that day. */
function useOffLook(day: RotaDay) {
  const {t} = useTranslation('rota');
  const reasons = useAbsenceReasons();
  const [away] = day.away;
  if (day.shift && away) return absenceLook(reasons.get(away.absence.id)?.kind);
  return day.exception?.closed
    ? ({
        icon: 'lock-outline',
        tone: 'neutral',
        title: t('exceptions.closed'),
      } as const)
    : ({icon: 'minus', tone: undefined, title: t('dayOff')} as const);
}

export function RotaCell({member, day, showsLoad, onPress}: Props) {
  const styles = useStyles();
  const theme = useTheme();
  const {isDesk} = useLayout();
  const off = useOffLook(day);
  const [first, last] = [day.working[0], day.working.at(-1)];
  const name = (state: string) =>
    `${member.name}, ${formatDate(day.date, 'day')}: ${state}`;

  if (!first || !last) {
    return (
      <Touchable
        aria-label={name(off.title)}
        onPress={onPress}
        style={[
          styles.cell,
          styles.off,
          off.tone && {backgroundColor: theme.tones[off.tone].tint},
        ]}>
        <Icon name={off.icon} tone={off.tone ?? 'muted'} />
        {isDesk && off.tone && (
          <Text variant="label" tone={off.tone}>
            {off.title}
          </Text>
        )}
      </Touchable>
    );
  }

  const {tint, text, vivid} = memberTone(theme, member.color);
  const present = {from: first.from, to: last.to};
  const load = Math.min(100, (100 * day.bookedMin) / day.workedMin);
  return (
    <Touchable
      aria-label={name(day.working.map(formatSpan).join(', '))}
      onPress={onPress}
      style={[styles.cell, {backgroundColor: tint}]}>
      <Text
        variant={isDesk ? 'strong' : 'label'}
        align="center"
        maxFontSizeMultiplier={1.2}
        style={{color: text}}>
        {isDesk
          ? formatSpan(present)
          : `${formatTime(present.from)}\n${formatTime(present.to)}`}
      </Text>
      {showsLoad && (
        <View style={styles.track}>
          <View style={{width: `${load}%`, backgroundColor: vivid}} />
        </View>
      )}
      {(day.isChanged || day.away.length > 0) && <View style={styles.mark} />}
    </Touchable>
  );
}

const useStyles = themedStyles(({colors, tones}) => ({
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.button,
  },
  off: {gap: 0, boxShadow: `inset 0 0 0 1px ${colors.border}`},
  track: {
    width: '70%',
    height: 4,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  mark: {
    position: 'absolute',
    top: -2,
    right: -1,
    width: 11,
    height: 11,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: tones.warning.fill,
  },
}));
