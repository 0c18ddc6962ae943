import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FormTextField from '../../components/forms/FormTextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getUiLanguage } from '../../i18n/createI18n';
import { useRequestCodeMutation } from '../../store/authApi';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { FIELD_RULES } from '../../types/fieldRules.generated';
import type { StackScreenProps } from '../../types/routes';
import SignInHero from './SignInHero';
import SocialSignInButtons from './SocialSignInButtons';

interface SignInForm {
  email: string;
}

const SignInScreen: FC<StackScreenProps<'SignIn'>> = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [requestCode] = useRequestCodeMutation();
  const form = useForm<SignInForm>({ defaultValues: { email: '' } });

  const sendCode = useAsyncAction(async (values: SignInForm) => {
    const email = values.email.trim();
    await requestCode({
      email,
      language: getUiLanguage(i18n.language),
    }).unwrap();
    navigation.navigate('EnterCode', { email });
  }, 'inline');
  const handleSubmit = (): Promise<void> => form.handleSubmit(sendCode.run)();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        bounces={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <SignInHero />
        <View
          style={[styles.form, { paddingBottom: insets.bottom + SPACING.xl }]}
        >
          <AppText role="heading" variant="title">
            {t('auth.title')}
          </AppText>
          <FormTextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            hint={t('auth.emailHint')}
            error={sendCode.errorMessage}
            rule={FIELD_RULES.RequestCodeDto.email}
            patternMessage={t('auth.emailInvalid')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={handleSubmit}
          />
          <Button
            label={t('auth.sendCode')}
            isLoading={sendCode.isPending}
            onPress={handleSubmit}
          />
          <SocialSignInButtons />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  form: {
    gap: SPACING.lg,
    marginTop: -RADIUS.sheet,
    padding: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));

export default SignInScreen;
