import path from 'node:path';

/** Increment this when a file's layout or the way it is computed changes. The next load rebuilds. */
const INDEX_FORMAT_VERSION = 1;

export interface IndexPaths {
  directory: string;
  featureDirectory: string;
  artworkFile: string;
  cardFile: string;
}

export function getIndexPaths(mediaDirectory: string): IndexPaths {
  const directory = path.join(
    mediaDirectory,
    'recognition',
    `v${INDEX_FORMAT_VERSION}`,
  );
  return {
    directory,
    featureDirectory: path.join(directory, 'features'),
    artworkFile: path.join(directory, 'artwork.bin'),
    cardFile: path.join(directory, 'cards.bin'),
  };
}
