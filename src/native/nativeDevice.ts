import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import { getLocales, getTimeZone } from 'react-native-localize';
import type { Device } from '../services/Device';

// By default, NetInfo polls a Google server on iOS to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeDevice: Device = {
  getLocales: () => getLocales().map(locale => locale.languageTag),
  getTimezone: () => getTimeZone(),
  openSettings: () => Linking.openSettings(),
  // An unknown state (null) counts as online, so that requests are at least tried.
  subscribeToConnectivity: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
