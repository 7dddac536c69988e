import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StatusBar, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {CodeStep} from '../components/auth/CodeStep';
import {ContactStep} from '../components/auth/ContactStep';
import {Mark} from '../components/brand/Mark';
import {Backdrop} from '../components/common/Backdrop';
import {Button} from '../components/common/Button';
import {StepDots} from '../components/common/StepDots';
import {Text} from '../components/common/Text';
import {radii, scenery, spacing} from '../config/tokens';
import {useSignIn} from '../hooks/account/useSignIn';
import {themedStyles} from '../hooks/useTheme';
import type {ScreenProps} from '../navigation/routes';

export default function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation(['auth', 'shell']);
  const styles = useStyles();
  const isFocused = useIsFocused();
  const {sentTo, ...signIn} = useSignIn();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
      <Backdrop deep />
      {isFocused && <StatusBar barStyle="light-content" />}
      <SafeAreaView style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <Mark size={72} />
          <Text variant="figure" level={1} style={[styles.onSky, styles.name]}>
            {t('shell:appName')}
          </Text>
          <Text align="center" style={styles.onSky}>
            {t('tagline')}
          </Text>
          <View style={styles.card}>
            <StepDots
              steps={[t('steps.contact'), t('steps.code')]}
              current={sentTo ? 1 : 0}
            />
            {sentTo ? (
              <CodeStep contact={sentTo} {...signIn} />
            ) : (
              <>
                <ContactStep sending={signIn.sending} />
                <Button
                  variant="quiet"
                  label={t('privacy')}
                  onPress={() => navigation.navigate('Privacy')}
                />
              </>
            )}
          </View>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({colors}) => ({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  onSky: {color: scenery.onDeepSky},
  name: {fontSize: 30, lineHeight: 36},
  card: {
    width: '100%',
    maxWidth: 440,
    gap: spacing.md,
    marginTop: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
