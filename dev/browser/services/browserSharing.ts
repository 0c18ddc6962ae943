import type { Sharing } from '../../../src/services/Sharing';

/** Downloads the file in place of opening a share sheet. */
export const browserSharing: Sharing = {
  shareFile: async ({ uri, name }) =>
    Object.assign(document.createElement('a'), {
      href: uri,
      download: name,
    }).click(),
};
