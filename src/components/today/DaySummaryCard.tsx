import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {figuresOf, type Queue} from '../../domain/diary/queue';
import {formatHuf, formatTime} from '../../domain/format';
import {visitSpan} from '../../domain/schedule/footprint';
import {useCan} from '../../hooks/team/useTeam';
import {useNow} from '../../hooks/useNow';
import {Card} from '../common/Card';
import {ProgressRing} from '../common/ProgressRing';
import {Row} from '../common/Row';
import {Tag} from '../common/Tag';
import {Text} from '../common/Text';

type Props = {queue: Queue};

export function DaySummaryCard({queue}: Props) {
  const {t} = useTranslation('today', {keyPrefix: 'summary'});
  const seesRevenue = useCan('viewRevenue');
  const {left, late, last, takenHuf, expectedHuf} = figuresOf(
    queue,
    useNow().instant,
  );
  const [done, total] = [queue.done.length, queue.visits.length];
  return (
    <Card compact>
      <Row gap="md">
        <ProgressRing
          label={t('progress', {done, total})}
          value={done}
          max={total}
          size={60}
        />
        <View style={styles.texts}>
          <Row wrap justify="space-between">
            <Text variant="heading">
              {left > 0 ? t('left', {number: left}) : t('allDone')}
            </Text>
            {late > 0 && (
              <Tag solid tone="danger" label={t('late', {number: late})} />
            )}
          </Row>
          {last && (
            <Text variant="hint" tone="muted">
              {t('lastLeaves', {time: formatTime(visitSpan(last).to)})}
            </Text>
          )}
          {seesRevenue && (
            <Text variant="hint" tone="muted">
              {t(left > 0 ? 'takings' : 'takingsFinal', {
                taken: formatHuf(takenHuf),
                expected: formatHuf(expectedHuf),
              })}
            </Text>
          )}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({texts: {flex: 1}});
