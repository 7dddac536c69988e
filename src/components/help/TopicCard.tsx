import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../config/tokens';
import type {HelpTopic} from '../../utils/searchHelp';
import {Card} from '../common/Card';
import {Divider} from '../common/Divider';
import {Section} from '../common/Section';
import {QuestionRow} from './QuestionRow';

export function TopicCard({title, entries}: HelpTopic) {
  return (
    <Section title={title}>
      <Card contentStyle={styles.list}>
        {entries.map((entry, index) => (
          <Fragment key={entry.question}>
            {index > 0 && <Divider />}
            <QuestionRow {...entry} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: {gap: 0, paddingVertical: spacing.xs},
});
