import type {ToneName} from '../../config/tokens';
import {Card} from '../common/Card';
import {Text} from '../common/Text';

type Props = {title: string; paragraphs: string[]; tone?: ToneName};

export function ProseCard({title, paragraphs, tone = 'neutral'}: Props) {
  return (
    <Card tone={tone}>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {paragraphs.map(paragraph => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
