import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/useTheme';
import {Row} from '../common/Row';
import {Text} from '../common/Text';

export function ChartLegend() {
  const {t} = useTranslation('overview');
  const styles = useStyles();
  return (
    <Row wrap gap="md" aria-hidden>
      <Text variant="caption" tone="muted" style={styles.unit}>
        {t('chart.unit')}
      </Text>
      {(['done', 'open'] as const).map(part => (
        <Row key={part} gap="xs">
          <View style={[styles.swatch, styles[part]]} />
          <Text variant="caption" tone="muted">
            {t(`chart.${part}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({tones: {accent}}) => ({
  unit: {marginRight: 'auto'},
  swatch: {
    width: 10,
    height: 10,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: accent.fill,
  },
  done: {backgroundColor: accent.fill},
  open: {backgroundColor: accent.tint},
}));
