import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing} from '../../config/tokens';
import {formatStart} from '../../domain/diary/describe';
import type {RebookingOption} from '../../domain/diary/rebooking';
import {formatTime} from '../../domain/format';
import type {ClockTime} from '../../domain/time';
import {clashText} from '../../hooks/booking/clashWarning';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {Row} from '../common/Row';
import {Tag} from '../common/Tag';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';

type Props = {
  option: RebookingOption;
  isUsual: boolean;
  disabled: boolean;
  onChoose: (time: ClockTime) => void;
};

export function RebookOption({option, isUsual, disabled, onChoose}: Props) {
  const {t} = useTranslation('booking');
  const {weeks, date, time, clashes, otherTime} = option;
  const isFree = clashes.length === 0;
  const {wash, line} = useTheme().tones[isFree ? 'accent' : 'warning'];
  return (
    <Row align="stretch">
      <Touchable
        disabled={disabled}
        onPress={() => onChoose(time)}
        style={[styles.option, {backgroundColor: wash, borderColor: line}]}>
        <View style={styles.texts}>
          <Text variant="heading">{t('rebook.inWeeks', {weeks})}</Text>
          <Text variant="hint" tone="muted">
            {formatStart(option)}
          </Text>
          {!isFree && (
            <Text variant="label" tone="warning">
              {clashText(clashes)}
            </Text>
          )}
        </View>
        {isUsual && <Tag solid tone="accent" label={t('rebook.usual')} />}
        {isFree && <Icon name="plus-circle-outline" size={24} tone="accent" />}
      </Touchable>
      {otherTime ? (
        <Button
          variant="secondary"
          label={formatTime(otherTime)}
          aria-label={t('rebook.nearest', {
            start: formatStart({date, time: otherTime}),
          })}
          disabled={disabled}
          onPress={() => onChoose(otherTime)}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  texts: {flex: 1},
});
