import type { FC } from 'react';
import { View } from 'react-native';
import CatalogImage from '../../components/catalog/CatalogImage';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { createThemedStyles, RADIUS } from '../../theme';
import type { StackEntry } from '../../types/scan';
import FrameThumbnail from './FrameThumbnail';
import { useEntryStatus } from './useEntryStatus';

const THUMBNAIL_WIDTH = 28;

interface StripItemProps {
  entry: StackEntry;
  isSelected: boolean;
  onPress(): void;
}

const StripItem: FC<StripItemProps> = ({ entry, isSelected, onPress }) => {
  const styles = useStyles();
  const { icon, title } = useEntryStatus(entry);
  const { card } = entry;
  return (
    <Touchable
      role="radio"
      aria-label={card?.entry.name ?? title}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.outline, isSelected && styles.selectedOutline]}>
        {card?.entry.thumbnailUrl ? (
          <CatalogImage entry={card.entry} width={THUMBNAIL_WIDTH} />
        ) : (
          <FrameThumbnail entryId={entry.id} width={THUMBNAIL_WIDTH} />
        )}
      </View>
      {!card && (
        <View style={styles.badge}>
          <Icon {...icon} size={14} />
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  item: { alignItems: 'center', justifyContent: 'center' },
  outline: {
    padding: 1,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: 6,
  },
  selectedOutline: { borderColor: colors.primary },
  badge: {
    position: 'absolute',
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));

export default StripItem;
