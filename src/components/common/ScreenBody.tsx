import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../../config/tokens';
import {useBottomInset, useContentPadding} from '../../hooks/useContentPadding';
import {themedStyles} from '../../hooks/useTheme';

export type BodyProps = {
  children: ReactNode;
  /** Turn off for a body that scrolls by itself; it then gets no padding. */
  scroll?: boolean;
  width?: 'readable' | 'wide' | 'full';
  /** Stays above the body: a search field, filters. */
  toolbar?: ReactNode;
  /** Stays under the body and above the keyboard: the main action. */
  footer?: ReactNode;
  fab?: ReactNode;
};

export function ScreenBody({
  children,
  scroll = true,
  width = 'readable',
  toolbar,
  footer,
  fab,
}: BodyProps) {
  const styles = useStyles();
  const {left, right} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const padding = useContentPadding({hasFab: !!fab});
  const column = [styles.column, styles[width]];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for it is given up.
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[styles.fill, {marginLeft: left, marginRight: right}]}>
      {toolbar ? <View style={[column, styles.toolbar]}>{toolbar}</View> : null}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={[
            column,
            styles.content,
            padding,
            !!footer && styles.aboveFooter,
          ]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {fab ? (
        <View style={[StyleSheet.absoluteFill, styles.passThrough]}>
          <View style={[column, styles.fill, styles.passThrough]}>{fab}</View>
        </View>
      ) : null}
      {footer ? (
        <View style={[styles.footer, {paddingBottom: bottomInset}]}>
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({colors}) => ({
  fill: {flex: 1},
  column: {width: '100%', alignSelf: 'center'},
  readable: {maxWidth: sizes.readable},
  wide: {maxWidth: 1120},
  full: {maxWidth: '100%'},
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  scroller: {flex: 1, outlineOffset: -2},
  content: {flexGrow: 1, gap: spacing.md},
  aboveFooter: {paddingBottom: spacing.lg},
  passThrough: {pointerEvents: 'box-none'},
  footer: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
