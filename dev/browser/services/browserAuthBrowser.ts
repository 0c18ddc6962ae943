import type { AuthBrowser } from '../../../src/services/AuthBrowser';

const CLOSE_POLL_INTERVAL_MS = 250;

/** Opens a popup in place of the system browser. The dev provider's last page posts its URL back. */
export const browserAuthBrowser: AuthBrowser = {
  openAuthSession: (authorizationUrl, returnUrl) =>
    new Promise(resolve => {
      const popup = window.open(
        authorizationUrl,
        '_blank',
        'width=420,height=640',
      );
      const closeTimer = setInterval(() => {
        if (!popup || popup.closed) {
          endSession(null);
        }
      }, CLOSE_POLL_INTERVAL_MS);

      function handleMessage({ source, data }: MessageEvent): void {
        if (source === popup && String(data).startsWith(returnUrl)) {
          endSession(data);
        }
      }

      function endSession(callbackUrl: string | null): void {
        clearInterval(closeTimer);
        window.removeEventListener('message', handleMessage);
        popup?.close();
        resolve(callbackUrl);
      }

      window.addEventListener('message', handleMessage);
    }),
};
