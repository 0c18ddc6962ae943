import Share from 'react-native-share';
import type { Sharing } from '../services/Sharing';

export const nativeSharing: Sharing = {
  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
};
