import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {memberTone, radii, sizes} from '../../config/tokens';
import {MEMBER_COLORS} from '../../domain/team/members';
import {useTheme} from '../../hooks/useTheme';
import {Field} from '../common/Field';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

type Props = {value: number | undefined; onChange: (color: number) => void};

export function ColorChoice({value, onChange}: Props) {
  const {t} = useTranslation('team', {keyPrefix: 'details'});
  const theme = useTheme();
  const names = t('colors', {returnObjects: true});
  return (
    <Field label={t('color')}>
      <View role="radiogroup" aria-label={t('color')} style={styles.colors}>
        {MEMBER_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-label={names[color]}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.target}>
            <View
              style={[
                styles.disc,
                {backgroundColor: memberTone(theme, color).fill},
              ]}>
              {color === value && <Icon name="check-bold" tone="onFill" />}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  colors: {flexDirection: 'row', flexWrap: 'wrap'},
  target: {
    width: sizes.target,
    height: sizes.target,
    padding: 4,
    borderRadius: radii.pill,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
