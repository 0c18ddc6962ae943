import type { FC } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import CatalogImage from '../../components/catalog/CatalogImage';
import { BRAND_COLORS, PULL_COLORS, RADIUS } from '../../theme';
import type { CatalogEntry } from '../../types/catalog';

const CARD_WIDTH = 160;
const CARD_WIDTH_BESIDE_PHOTO = 138;

interface PullArtworkProps {
  entry: CatalogEntry;
  photoUri?: string;
  onLoadEnd(): void;
}

/** The card in a clear case, fanned over the user's photo if there is one. */
const PullArtwork: FC<PullArtworkProps> = ({ entry, photoUri, onLoadEnd }) => (
  <View style={styles.artwork}>
    {photoUri ? (
      <View style={styles.photoFrame}>
        <Image source={{ uri: photoUri }} style={styles.photo} />
      </View>
    ) : null}
    <View style={styles.cardCase}>
      <CatalogImage
        entry={entry}
        width={photoUri ? CARD_WIDTH_BESIDE_PHOTO : CARD_WIDTH}
        onLoadEnd={onLoadEnd}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  // Reversed, so that the card is on the left and is drawn over the photo.
  artwork: {
    flex: 1,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'center',
  },
  cardCase: {
    padding: 5,
    borderWidth: 1,
    borderColor: PULL_COLORS.caseEdge,
    borderRadius: RADIUS.lg,
    backgroundColor: PULL_COLORS.caseFill,
    transform: [{ rotate: '-5deg' }],
  },
  photoFrame: {
    marginLeft: -20,
    padding: 5,
    paddingBottom: 16,
    borderRadius: RADIUS.sm,
    backgroundColor: BRAND_COLORS.foreground,
    transform: [{ rotate: '6deg' }],
  },
  photo: { width: 132, height: 176 },
});

export default PullArtwork;
