import type {ReactNode} from 'react';
import {View} from 'react-native';
import {radii, sizes, spacing, type ToneName} from '../../config/tokens';
import {themedStyles, useTheme} from '../../hooks/useTheme';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {Section} from '../common/Section';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';

type Place = {
  key: string;
  leading: ReactNode;
  title: string;
  value: string;
  hint: string;
  /** The length of its bar, in any unit that the rows share. */
  size: number;
  color?: string;
  onPress: () => void;
};

type Props = {title: string; tone: ToneName; places: readonly Place[]};

export function Ranking({title, tone, places}: Props) {
  const styles = useStyles();
  const {vivid} = useTheme().tones[tone];
  if (places.length === 0) return null;
  const longest = Math.max(1, ...places.map(({size}) => size));

  return (
    <Section title={title}>
      <Card tone={tone}>
        {places.map(({key, size, color = vivid, ...place}) => (
          <Touchable key={key} onPress={place.onPress} style={styles.place}>
            {place.leading}
            <View style={styles.body}>
              <Row align="flex-start">
                <Text variant="item" style={styles.title}>
                  {place.title}
                </Text>
                <Text variant="button">{place.value}</Text>
              </Row>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    {
                      width: `${(100 * size) / longest}%`,
                      backgroundColor: color,
                    },
                  ]}
                />
              </View>
              <Text variant="hint" tone="muted">
                {place.hint}
              </Text>
            </View>
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles(({colors}) => ({
  place: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.button,
  },
  body: {flex: 1, gap: spacing.xs},
  title: {flex: 1},
  track: {borderRadius: radii.pill, backgroundColor: colors.border},
  bar: {height: 6, borderRadius: radii.pill},
}));
