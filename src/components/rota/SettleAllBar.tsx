import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Remedy} from '../../domain/schedule/remedies';
import {canGo, type Way, WAY_ICONS} from '../../hooks/team/useSettling';
import {Button} from '../common/Button';
import {Row} from '../common/Row';

const WAYS = ['handOver', 'move', 'cancel'] as const;
const TONES = {handOver: 'accent', move: 'info', cancel: 'danger'} as const;

type Props = {
  remedies: readonly Remedy[];
  isBusy: boolean;
  onSettleAll: (way: Way) => void;
};

export function SettleAllBar({remedies, isBusy, onSettleAll}: Props) {
  const {t} = useTranslation('rota', {keyPrefix: 'affected'});
  const ways = WAYS.map(way => ({
    way,
    total: remedies.filter(remedy => canGo(way, remedy)).length,
  })).filter(({total}) => total > 0);

  return (
    <Row wrap align="stretch">
      {ways.map(({way, total}, index) => (
        <Button
          key={way}
          grow
          disabled={isBusy}
          label={t(total < remedies.length ? `${way}.some` : `${way}.all`, {
            total,
          })}
          onPress={() => onSettleAll(way)}
          {...(index === 0 && way !== 'cancel'
            ? {icon: WAY_ICONS[way], style: styles.main}
            : {
                variant: 'secondary',
                tone: TONES[way],
                compact: true,
                style: styles.other,
              })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Wide enough to take a line of its own on a phone.
  main: {flexBasis: 280},
  other: {flexBasis: 130},
});
