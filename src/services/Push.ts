import type { PermissionStatus } from './PermissionStatus';

export interface PushNotification {
  /** Showing the same id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** The deep link path that a tap opens, such as `/card/en%3Abase1-4`. */
  path: string;
}

export interface Push {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to this installation's stable delivery token. */
  registerToken(): Promise<string>;
  show(notification: PushNotification): Promise<void>;
  /** Resolves to the `path` of the notification that launched the app, if any. */
  getLaunchPath(): Promise<string | null>;
  /** Calls `listener` with the `path` of each tapped notification. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
