import type { Device } from '../../../src/services/Device';
import { showSystemNotice } from './systemNotice';

export const browserDevice: Device = {
  // A POSIX locale reaches Chromium as "en-US@posix", which is not a BCP 47 tag.
  getLocales: () => navigator.languages.map(locale => locale.split('@')[0]),
  getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  openSettings: async () =>
    showSystemNotice(
      'A phone opens the system settings here. In a browser, use the site settings.',
    ),
  subscribeToConnectivity(listener) {
    const subscription = new AbortController();
    const reportStatus = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportStatus, subscription);
    window.addEventListener('offline', reportStatus, subscription);
    reportStatus();
    return () => subscription.abort();
  },
};
