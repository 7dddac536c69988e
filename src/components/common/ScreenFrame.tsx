import {
  createContext,
  type ReactNode,
  useContext,
  useDeferredValue,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Backdrop} from './Backdrop';
import {Header, type HeaderProps} from './Header';

type Slots = {
  /** Shown under every header. */
  banner?: ReactNode;
  /** Ends the header of each screen that has no way back. */
  account?: ReactNode;
};

export const ScreenSlots = createContext<Slots>({});

type Props = HeaderProps & {children: ReactNode};

/** Answers the tap, and lets a phone's slide start, before its body is built. */
export function ScreenFrame({children, actions, ...header}: Props) {
  const {banner, account} = useContext(ScreenSlots);
  const hasBody = useDeferredValue(true, false);
  return (
    <View role="main" style={styles.frame}>
      <Backdrop />
      <Header
        {...header}
        actions={
          <>
            {actions}
            {!header.onBack && account}
          </>
        }
      />
      {banner}
      {hasBody && children}
    </View>
  );
}

const styles = StyleSheet.create({frame: {flex: 1}});
