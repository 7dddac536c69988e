import {useTranslation} from 'react-i18next';
import {percentOf} from '../../domain/overview/tally';
import {Tag} from '../common/Tag';

const LOOKS = {
  up: {icon: 'trending-up', tone: 'accent'},
  down: {icon: 'trending-down', tone: 'warning'},
  level: {icon: 'trending-neutral', tone: 'neutral'},
} as const;

function trendOf(percent: number) {
  if (percent === 0) return 'level';
  return percent > 0 ? 'up' : 'down';
}

type Props = {before: number; now: number};

export function ChangeTag({before, now}: Props) {
  const {t} = useTranslation('overview');
  const percent = percentOf(now - before, before);
  if (percent === null) return null;
  const trend = trendOf(percent);
  return (
    <Tag
      {...LOOKS[trend]}
      label={t(`change.${trend}`, {percent: Math.abs(percent)})}
    />
  );
}
