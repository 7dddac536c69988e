import type {ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Backdrop} from './Backdrop';
import {ErrorState} from './ErrorState';

type Props = {children: ReactNode};

export function AppErrorBoundary({children}: Props) {
  return <ErrorBoundary FallbackComponent={Crash}>{children}</ErrorBoundary>;
}

function Crash({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <View role="main" style={styles.page}>
      <Backdrop />
      <ErrorState
        icon="alert-outline"
        title={t('crash.title')}
        hint={t('crash.hint')}
        onRetry={resetErrorBoundary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, justifyContent: 'center'},
});
