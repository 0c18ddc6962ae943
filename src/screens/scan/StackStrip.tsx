import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { SPACING } from '../../theme';
import type { StackEntry } from '../../types/scan';
import StripItem from './StripItem';

interface StackStripProps {
  entries: StackEntry[];
  selectedId: string;
  onSelect(entryId: string): void;
}

/** The thumbnails of the stack, newest first. */
const StackStrip: FC<StackStripProps> = ({ entries, selectedId, onSelect }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View style={styles.strip}>
      <FlatList
        horizontal
        role="radiogroup"
        aria-label={t('scan.review.title')}
        showsHorizontalScrollIndicator={false}
        windowSize={3}
        data={[...entries].reverse()}
        renderItem={({ item }) => (
          <StripItem
            entry={item}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id)}
          />
        )}
      />
      <Button
        label={t('scan.reviewAll', { count: entries.length })}
        variant="text"
        onPress={() => navigation.navigate('ReviewStack')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SPACING.xs,
    marginRight: -SPACING.sm,
    paddingVertical: 6,
  },
});

export default StackStrip;
