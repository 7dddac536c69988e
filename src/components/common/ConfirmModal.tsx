import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import type {Question} from '../../utils/confirm';
import {Button} from './Button';
import {toneIcons} from './Icon';
import {IconDisc} from './IconDisc';
import {ModalLayer} from './ModalLayer';
import {Text} from './Text';

type Props = {question: Question; onAnswer: (confirmed: boolean) => void};

export function ConfirmModal({question, onAnswer}: Props) {
  const {t} = useTranslation();
  const {
    title,
    message,
    confirmLabel,

    tone = 'accent',
    icon = toneIcons[tone],
  } = question;
  return (
    <ModalLayer
      label={title}
      placement="center"
      onClose={() => onAnswer(false)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}>
        <IconDisc icon={icon} tone={tone} size={64} />
        <Text variant="figure" level={2} align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
        {/* The harmless answer comes first, so it is the one Enter gives. */}
        <View style={styles.answers}>
          <Button
            grow
            variant="secondary"
            tone="neutral"
            label={t('cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            grow
            variant={tone === 'danger' ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </View>
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0},
  content: {alignItems: 'center', gap: spacing.md, padding: spacing.xl},
  answers: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
