import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, spacing} from '../../config/tokens';
import {formatHuf} from '../../domain/format';
import type {Client} from '../../domain/model/client';
import {useSpend} from '../../hooks/clients/useClientHistory';
import {useCan} from '../../hooks/team/useTeam';
import {themedStyles} from '../../hooks/useTheme';
import {Row} from '../common/Row';
import {Text, type TextTone} from '../common/Text';

type FigureProps = {label: string; value: string | number; tone?: TextTone};

function Figure({label, value, tone}: FigureProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.figure}>
      <Text variant="figure" tone={tone}>
        {value}
      </Text>
      <Text variant="label" tone="muted">
        {label}
      </Text>
    </View>
  );
}

export function ClientFigures({client}: {client: Client}) {
  const {t} = useTranslation('clients');
  const styles = useStyles();
  const seesSpend = useCan('viewRevenue');
  const seesAll = useCan('seeAllBookings');
  const {spendHuf, failure} = useSpend(client);
  return (
    <View style={styles.panel}>
      <Row wrap>
        <Figure label={t('card.visits')} value={client.visitDates.length} />
        <Figure
          label={t('card.noShows')}
          value={client.noShows}
          tone={client.noShows > 0 ? 'danger' : 'default'}
        />
        {seesSpend && (
          <Figure
            label={t(seesAll ? 'card.spend' : 'card.ownSpend')}
            value={spendHuf === undefined ? '–' : formatHuf(spendHuf)}
          />
        )}
      </Row>
      {failure ? (
        <Text variant="hint" tone="muted" align="center">
          {t('card.spendUnknown')}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  figure: {flexGrow: 1, alignItems: 'center'},
}));
