import type { PermissionStatus } from '../../../src/services/PermissionStatus';
import type { Push, PushNotification } from '../../../src/services/Push';
import { showSystemNotice } from './systemNotice';

/** Keys of localStorage, through which a test sets and reads what a phone's system holds. */
export const PUSH_STORAGE_KEYS = {
  permission: 'foilworth.push.permission',
  token: 'foilworth.push.token',
  notifications: 'foilworth.push.notifications',
  launchPath: 'foilworth.push.launchPath',
};

function getOrSetItem<Value extends string>(
  key: string,
  initialValue: Value,
): Value {
  const value = (localStorage.getItem(key) as Value | null) ?? initialValue;
  localStorage.setItem(key, value);
  return value;
}

function recordNotification(notification: PushNotification): void {
  const key = PUSH_STORAGE_KEYS.notifications;
  const notifications = JSON.parse(localStorage.getItem(key) ?? '[]');
  localStorage.setItem(key, JSON.stringify([...notifications, notification]));
}

const tapListeners = new Set<(path: string) => void>();

export const browserPush: Push = {
  getPermission: async () =>
    (localStorage.getItem(PUSH_STORAGE_KEYS.permission) ??
      'undetermined') as PermissionStatus,
  requestPermission: async () =>
    getOrSetItem<PermissionStatus>(PUSH_STORAGE_KEYS.permission, 'granted'),
  registerToken: async () =>
    getOrSetItem(PUSH_STORAGE_KEYS.token, crypto.randomUUID()),
  async show(notification) {
    recordNotification(notification);
    showSystemNotice(`${notification.title}\n${notification.body}`, () =>
      tapListeners.forEach(listener => listener(notification.path)),
    );
  },
  async getLaunchPath() {
    const path = localStorage.getItem(PUSH_STORAGE_KEYS.launchPath);
    localStorage.removeItem(PUSH_STORAGE_KEYS.launchPath);
    return path;
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
