import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Banner from '../../components/states/Banner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { getUiLanguage } from '../../i18n/createI18n';
import {
  useFinishSocialSignInMutation,
  useListProvidersQuery,
  useStartSocialSignInMutation,
} from '../../store/authApi';
import { useAppDispatch } from '../../store/hooks';
import { signIn } from '../../store/sessionThunks';

const CANCELLED_AT_PROVIDER = /[?&]error=(access_denied|user_cancelled)/;

/** One button for each identity provider that the server names. */
const SocialSignInButtons: FC = () => {
  const { t, i18n } = useTranslation();
  const { authBrowser, device } = useServices();
  const dispatch = useAppDispatch();
  const { data: providers } = useListProvidersQuery();
  const [startSocialSignIn] = useStartSocialSignInMutation();
  const [finishSocialSignIn] = useFinishSocialSignInMutation();

  const signInWithProvider = useAsyncAction(async (providerId: string) => {
    const { authorizationUrl, returnUrl, flowSecret } =
      await startSocialSignIn(providerId).unwrap();
    const callbackUrl = await authBrowser.openAuthSession(
      authorizationUrl,
      returnUrl,
    );
    if (!callbackUrl || CANCELLED_AT_PROVIDER.test(callbackUrl)) {
      return;
    }
    const tokens = await finishSocialSignIn({
      callbackUrl,
      flowSecret,
      language: getUiLanguage(i18n.language),
      timezone: device.getTimezone(),
    }).unwrap();
    await dispatch(signIn(tokens));
  }, 'inline');

  return (
    <>
      {providers?.items.map(({ id, name }) => (
        <Button
          key={id}
          label={t('auth.continueWith', { name })}
          variant="secondary"
          isDisabled={signInWithProvider.isPending}
          onPress={() => signInWithProvider.run(id)}
        />
      ))}
      <Banner tone="error" message={signInWithProvider.errorMessage} />
    </>
  );
};

export default SocialSignInButtons;
