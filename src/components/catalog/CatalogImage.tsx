import { type FC, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { CARD_ASPECT_RATIO, createThemedStyles } from '../../theme';
import type { CatalogEntry } from '../../types/catalog';
import Icon from '../Icon';

const MAX_THUMBNAIL_WIDTH = 64;
const CORNER_RADIUS_RATIO = 0.05;

interface CatalogImageProps {
  entry: Pick<CatalogEntry, 'refType' | 'imageUrl' | 'thumbnailUrl'>;
  width: number;
  /** Called once the picture has loaded or failed. Never called for an entry with none. */
  onLoadEnd?(): void;
}

/** The picture of a card or product, or a placeholder if it has none or it fails to load. */
const CatalogImage: FC<CatalogImageProps> = ({ entry, width, onLoadEnd }) => {
  const styles = useStyles();
  const { apiUrl } = useServices();
  const [failedPaths, setFailedPaths] = useState<string[]>([]);
  const preferredPath =
    width <= MAX_THUMBNAIL_WIDTH ? entry.thumbnailUrl : entry.imageUrl;
  // Offline, the device often has the thumbnail cached but not the full image.
  const path = [preferredPath, entry.thumbnailUrl].find(
    candidate => candidate && !failedPaths.includes(candidate),
  );
  const frame = {
    width,
    height: width / CARD_ASPECT_RATIO,
    borderRadius: width * CORNER_RADIUS_RATIO,
  };

  if (!path) {
    return (
      <View style={[styles.placeholder, frame]}>
        <Icon
          name={
            entry.refType === 'sealed'
              ? 'package-variant-closed'
              : 'cards-outline'
          }
          size={width / 2}
          color="primary"
        />
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      <Image
        source={{ uri: apiUrl + path }}
        resizeMode={entry.refType === 'sealed' ? 'contain' : 'cover'}
        onLoadEnd={onLoadEnd}
        onError={() => setFailedPaths([...failedPaths, path])}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryMuted,
  },
}));

export default CatalogImage;
