import {StyleSheet} from 'react-native';
import type {IconName} from '../../types/icon';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text, type TextTone} from './Text';

type Props = {
  icon: IconName;
  text: string | undefined;
  tone?: TextTone;
  lines?: number;
};

/** A remark on a card. Without a text it takes no room. */
export function IconLine({icon, text, tone = 'muted', lines}: Props) {
  if (!text) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={icon} size={17} tone={tone} />
      <Text
        variant="hint"
        tone={tone}
        numberOfLines={lines}
        style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({text: {flex: 1}});
