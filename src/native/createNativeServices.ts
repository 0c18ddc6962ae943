import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createI18n } from '../i18n/createI18n';
import type { Services } from '../services/Services';
import AndroidDateTimePicker from './AndroidDateTimePicker';
import IosDateTimePicker from './IosDateTimePicker';
import { nativeAuthBrowser } from './nativeAuthBrowser';
import { nativeCamera } from './nativeCamera';
import { nativeDevice } from './nativeDevice';
import { nativeFiles } from './nativeFiles';
import NativeGradient from './NativeGradient';
import { nativeImageStore } from './nativeImageStore';
import { nativeSharing } from './nativeSharing';
import { nativeTokenStore } from './nativeTokenStore';
import { nativeViewCapture } from './nativeViewCapture';
import { NotifeePush } from './NotifeePush';

export function createNativeServices(apiUrl: string): Services {
  const storage = createAsyncStorage('foilworth');
  const channelName = createI18n(nativeDevice.getLocales()).t(
    'alerts.channelName',
  );
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    authBrowser: nativeAuthBrowser,
    camera: nativeCamera,
    device: nativeDevice,
    files: nativeFiles,
    imageStore: nativeImageStore,
    push: new NotifeePush(storage, channelName),
    sharing: nativeSharing,
    storage,
    tokenStore: nativeTokenStore,
    viewCapture: nativeViewCapture,
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    Gradient: NativeGradient,
  };
}
