import {sumBy} from 'es-toolkit';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {memberTone, radii} from '../../config/tokens';
import {initialsOf} from '../../domain/initials';
import {useTheme} from '../../hooks/useTheme';
import {Icon} from './Icon';
import {Text} from './Text';

type Props = {
  name: string;
  /** A member's colour. Anybody else gets a steady one from the name. */
  colorIndex?: number;
  size?: number;
};

export const Avatar = memo(function Avatar({
  name,
  colorIndex,
  size = 40,
}: Props) {
  const initials = initialsOf(name);
  const {tint, text} = memberTone(
    useTheme(),
    colorIndex ?? sumBy(initials, letter => letter.charCodeAt(0)),
  );
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: tint},
      ]}>
      {initials.length > 0 ? (
        <Text
          variant="title"
          allowFontScaling={false}
          style={{color: text, fontSize: size * 0.38, lineHeight: size * 0.5}}>
          {initials.join('')}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.55} color={text} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
