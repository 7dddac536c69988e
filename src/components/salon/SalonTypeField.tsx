import {useTranslation} from 'react-i18next';
import {radii, spacing} from '../../config/tokens';
import {type SalonType, salonType} from '../../domain/model/salon';
import {themedStyles} from '../../hooks/useTheme';
import {Field} from '../common/Field';
import {Icon} from '../common/Icon';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {SALON_ICONS} from './salonIcons';

type Props = {value: SalonType; onChange: (type: SalonType) => void};

export function SalonTypeField({value, onChange}: Props) {
  const {t} = useTranslation('salon');
  const styles = useStyles();
  return (
    <Field label={t('fields.type')}>
      <Row wrap align="stretch" role="radiogroup" aria-label={t('fields.type')}>
        {salonType.options.map(type => {
          const isChosen = type === value;
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(type)}
              style={[styles.tile, isChosen && styles.chosen]}>
              <Icon
                name={SALON_ICONS[type]}
                size={24}
                tone={isChosen ? 'onFill' : 'accent'}
              />
              <Text variant="label" tone={isChosen ? 'onFill' : 'default'}>
                {t(`types.${type}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(({colors, tones}) => ({
  tile: {
    minWidth: 90,
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  chosen: {borderColor: tones.accent.fill, backgroundColor: tones.accent.fill},
}));
