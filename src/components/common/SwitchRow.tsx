import {Platform, Pressable, StyleSheet, Switch} from 'react-native';
import {palettes, sizes} from '../../config/tokens';
import {useTheme} from '../../hooks/useTheme';
import {Row} from './Row';
import {RowText} from './RowText';

const THUMB = palettes.light.colors.card;
/** A switch is lower than a thumb, so the row's target runs on beneath it. */
const UNDER_SWITCH = 60;

// The browser's switch has no size of its own, and turns teal when on.
const browserLook = Platform.select({
  web: {activeThumbColor: THUMB, style: {width: 48, height: 24}},
});

export type SwitchRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: SwitchRowProps) {
  const {colors, tones} = useTheme();
  return (
    <Row gap="md">
      {/* The text widens the target; the switch is what assistive tools use. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.text}>
        <RowText title={label} hint={hint} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        thumbColor={THUMB}
        trackColor={{false: colors.controlBorder, true: tones.accent.fill}}
        {...browserLook}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    minHeight: sizes.input,
    marginRight: -UNDER_SWITCH,
    paddingRight: UNDER_SWITCH,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
