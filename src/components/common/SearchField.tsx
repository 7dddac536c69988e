import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type StyleProp, type ViewStyle} from 'react-native';
import {radii, spacing} from '../../config/tokens';
import {themedStyles, useTheme} from '../../hooks/useTheme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {useInputStyles} from './useInputStyles';

type Props = {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({
  label,
  placeholder = label,
  onSubmit,
  style,
  ...input
}: Props) {
  const {t} = useTranslation();
  const {colors, scheme} = useTheme();
  const shared = useInputStyles();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      style={[shared.frame, styles.pill, isFocused && shared.focused, style]}>
      <Icon name="magnify" size={22} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        placeholder={placeholder}
        placeholderTextColor={colors.placeholder}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={shared.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close"
          label={t('field.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  pill: {
    paddingLeft: spacing.lg,
    paddingRight: 2,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
}));
