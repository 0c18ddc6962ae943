import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { nanoid } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { PermissionStatus } from '../services/PermissionStatus';
import type { Push, PushNotification } from '../services/Push';

const CHANNEL_ID = 'price-alerts';
const TOKEN_KEY = 'push/v1/token';
const PERMISSION_REQUESTED_KEY = 'push/v1/isPermissionRequested';

function getNotificationPath(notification?: Notification): string | null {
  const path = notification?.data?.path;
  return typeof path === 'string' ? path : null;
}

/** Shows local notifications. Construct it at start-up: Notifee needs its background handler then. */
export class NotifeePush implements Push {
  private readonly tapListeners = new Set<(path: string) => void>();
  private undeliveredPath: string | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly channelName: string,
  ) {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    // Android reports a tap here when the app is running in the background.
    notifee.onBackgroundEvent(async event => this.handleEvent(event));
  }

  async getPermission(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports DENIED before the first request too.
    return (await this.storage.getItem(PERMISSION_REQUESTED_KEY))
      ? 'denied'
      : 'undetermined';
  }

  async requestPermission(): Promise<PermissionStatus> {
    await notifee.requestPermission();
    await this.storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return this.getPermission();
  }

  async registerToken(): Promise<string> {
    const token = (await this.storage.getItem(TOKEN_KEY)) ?? nanoid();
    await this.storage.setItem(TOKEN_KEY, token);
    return token;
  }

  async show({ path, ...content }: PushNotification): Promise<void> {
    await notifee.createChannel({ id: CHANNEL_ID, name: this.channelName });
    await notifee.displayNotification({
      ...content,
      data: { path },
      // Without a press action, a tap does not open the app on Android.
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  }

  async getLaunchPath(): Promise<string | null> {
    const launch = await notifee.getInitialNotification();
    const path =
      this.undeliveredPath ?? getNotificationPath(launch?.notification);
    this.undeliveredPath = null;
    return path;
  }

  subscribeToTaps(listener: (path: string) => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  private handleEvent({ type, detail }: Event): void {
    const path = getNotificationPath(detail.notification);
    if (type !== EventType.PRESS || !path) {
      return;
    }
    // The tap that launches the app arrives before any screen has subscribed.
    if (this.tapListeners.size === 0) {
      this.undeliveredPath = path;
    }
    this.tapListeners.forEach(listener => listener(path));
  }
}
