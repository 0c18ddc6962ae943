import type { AuthBrowser } from './AuthBrowser';
import type { Billing } from './Billing';
import type { Camera } from './Camera';
import type { DateTimePicker } from './DateTimePicker';
import type { Device } from './Device';
import type { Files } from './Files';
import type { Gradient } from './Gradient';
import type { ImageStore } from './ImageStore';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Push } from './Push';
import type { Sharing } from './Sharing';
import type { TokenStore } from './TokenStore';
import type { ViewCapture } from './ViewCapture';

/** Everything that touches the device or a vendor. An entry point builds it and passes it to App. */
export interface Services {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  authBrowser: AuthBrowser;
  /** Without it, the Paywall compares the plans and offers no purchase. */
  billing?: Billing;
  camera: Camera;
  device: Device;
  files: Files;
  imageStore: ImageStore;
  push: Push;
  sharing: Sharing;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  viewCapture: ViewCapture;
  DateTimePicker: DateTimePicker;
  Gradient: Gradient;
}
