import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import CatalogImage from '../../components/catalog/CatalogImage';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { CARD_ASPECT_RATIO, SPACING } from '../../theme';
import type { CatalogEntry } from '../../types/catalog';

const IMAGE_WIDTH = 104;
const MAX_WINDOW_HEIGHT_RATIO = 0.7;

interface ZoomableImageProps {
  entry: CatalogEntry;
}

/** The entry's image, which a tap opens at full width. */
const ZoomableImage: FC<ZoomableImageProps> = ({ entry }) => {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const image = <CatalogImage entry={entry} width={IMAGE_WIDTH} />;
  if (!entry.imageUrl) {
    return image;
  }
  const enlargedWidth = Math.min(
    width - 2 * SPACING.lg,
    height * MAX_WINDOW_HEIGHT_RATIO * CARD_ASPECT_RATIO,
  );
  return (
    <>
      <Touchable
        aria-label={t('card.enlargeImage')}
        onPress={() => setIsOpen(true)}
      >
        {image}
      </Touchable>
      <Sheet
        title={entry.name}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <View style={styles.enlarged}>
          <CatalogImage entry={entry} width={enlargedWidth} />
        </View>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  enlarged: { alignItems: 'center' },
});

export default ZoomableImage;
