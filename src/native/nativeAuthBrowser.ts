import { AppState, Linking } from 'react-native';
import type { AuthBrowser } from '../services/AuthBrowser';

// The app can become active shortly before the link that activated it is delivered.
const RETURN_LINK_TIMEOUT_MS = 1500;

function openAuthSession(
  authorizationUrl: string,
  returnUrl: string,
): Promise<string | null> {
  const subscriptions: Array<{ remove(): void }> = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  return new Promise<string | null>((resolve, reject) => {
    subscriptions.push(
      Linking.addEventListener('url', ({ url }) => {
        if (url.startsWith(returnUrl)) {
          resolve(url);
        }
      }),
      AppState.addEventListener('change', state => {
        clearTimeout(timer);
        if (state === 'active') {
          timer = setTimeout(() => resolve(null), RETURN_LINK_TIMEOUT_MS);
        }
      }),
    );
    Linking.openURL(authorizationUrl).catch(reject);
  }).finally(() => {
    clearTimeout(timer);
    subscriptions.forEach(subscription => subscription.remove());
  });
}

export const nativeAuthBrowser: AuthBrowser = { openAuthSession };
