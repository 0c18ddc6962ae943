import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FormTextField from '../../components/forms/FormTextField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { getUiLanguage } from '../../i18n/createI18n';
import {
  useRequestCodeMutation,
  useSubmitCodeMutation,
} from '../../store/authApi';
import { useAppDispatch } from '../../store/hooks';
import { signIn } from '../../store/sessionThunks';
import { FIELD_RULES } from '../../types/fieldRules.generated';
import type { StackScreenProps } from '../../types/routes';

interface CodeForm {
  code: string;
}

const EnterCodeScreen: FC<StackScreenProps<'EnterCode'>> = ({ route }) => {
  const { email } = route.params;
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [requestCode] = useRequestCodeMutation();
  const [submitCode] = useSubmitCodeMutation();
  const form = useForm<CodeForm>({ defaultValues: { code: '' } });
  const language = getUiLanguage(i18n.language);

  const verifyCode = useAsyncAction(async ({ code }: CodeForm) => {
    const tokens = await submitCode({
      email,
      code,
      language,
      timezone: device.getTimezone(),
    }).unwrap();
    await dispatch(signIn(tokens));
  }, 'inline');
  const handleSubmit = (): Promise<void> => form.handleSubmit(verifyCode.run)();

  const resendCode = useAsyncAction(async () => {
    await requestCode({ email, language }).unwrap();
    form.reset();
    showToast({ message: t('auth.resent') });
  });

  return (
    <Screen
      title={t('auth.codeTitle')}
      footer={
        <Button
          label={t('auth.signIn')}
          isLoading={verifyCode.isPending}
          onPress={handleSubmit}
        />
      }
    >
      <ScrollContent>
        <AppText>{t('auth.codeSent', { email })}</AppText>
        <FormTextField
          control={form.control}
          name="code"
          label={t('auth.code')}
          error={verifyCode.errorMessage}
          rule={FIELD_RULES.LoginDto.code}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={handleSubmit}
          style={styles.code}
        />
        <Button
          label={t('auth.resend')}
          variant="text"
          isLoading={resendCode.isPending}
          onPress={resendCode.run}
        />
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  code: {
    fontSize: 28,
    fontWeight: '700',
    letterSpacing: 8,
    textAlign: 'center',
  },
});

export default EnterCodeScreen;
