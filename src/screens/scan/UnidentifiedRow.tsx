import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../components/ListRow';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { SPACING } from '../../theme';
import type { StackEntry } from '../../types/scan';
import FrameThumbnail from './FrameThumbnail';
import { useEntryStatus } from './useEntryStatus';

const THUMBNAIL_WIDTH = 38;

interface UnidentifiedRowProps {
  entry: StackEntry;
}

const UnidentifiedRow: FC<UnidentifiedRowProps> = ({ entry }) => {
  const navigation = useStackNavigation();
  const { title, hint } = useEntryStatus(entry);
  return (
    <View style={styles.row}>
      <FrameThumbnail entryId={entry.id} width={THUMBNAIL_WIDTH} />
      <View style={styles.texts}>
        <ListRow
          title={title}
          subtitle={hint}
          onPress={() =>
            navigation.navigate('CorrectScan', { entryIds: [entry.id] })
          }
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1 },
});

export default UnidentifiedRow;
