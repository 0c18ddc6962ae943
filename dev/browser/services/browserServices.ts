import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../../../src/services/Services';
import { browserCamera } from '../camera/browserCamera';
import { API_URL } from '../devApi';
import { browserAuthBrowser } from './browserAuthBrowser';
import { browserBilling } from './browserBilling';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import { browserDevice } from './browserDevice';
import { browserFiles } from './browserFiles';
import BrowserGradient from './BrowserGradient';
import { browserImageStore } from './browserImageStore';
import { browserPush } from './browserPush';
import { browserSharing } from './browserSharing';
import { browserTokenStore } from './browserTokenStore';
import { browserViewCapture } from './browserViewCapture';

export const browserServices: Services = {
  apiUrl: API_URL,
  authBrowser: browserAuthBrowser,
  billing: browserBilling,
  camera: browserCamera,
  device: browserDevice,
  files: browserFiles,
  imageStore: browserImageStore,
  push: browserPush,
  sharing: browserSharing,
  storage: createAsyncStorage('foilworth'),
  tokenStore: browserTokenStore,
  viewCapture: browserViewCapture,
  DateTimePicker: BrowserDateTimePicker,
  Gradient: BrowserGradient,
};
