import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../config/tokens';
import {Icon} from '../common/Icon';
import {RowText} from '../common/RowText';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';

type Props = {question: string; answer: string};

export function QuestionRow({question, answer}: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.question}>
        <RowText title={question} tone={isOpen ? 'accent' : 'default'} />
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Touchable>
      {isOpen && <Text style={styles.answer}>{answer}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.target,
    paddingVertical: spacing.md,
  },
  answer: {paddingBottom: spacing.md},
});
