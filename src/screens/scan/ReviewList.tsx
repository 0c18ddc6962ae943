import type { FC } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import ListCell from '../../components/ListCell';
import { groupDuplicates } from '../../domain/scanStack';
import { SPACING } from '../../theme';
import type { StackEntry } from '../../types/scan';
import CardGroupRow from './CardGroupRow';
import StackTotal from './StackTotal';
import UnidentifiedRow from './UnidentifiedRow';

interface ReviewListProps {
  entries: StackEntry[];
}

/** Lists the entries that have no card yet, then each distinct card with its count. */
const ReviewList: FC<ReviewListProps> = ({ entries }) => {
  const rows = [
    ...entries.filter(entry => !entry.card),
    ...groupDuplicates(entries),
  ];
  return (
    <FlatList
      data={rows}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<StackTotal entries={entries} />}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
          {'entries' in item ? (
            <CardGroupRow group={item} />
          ) : (
            <UnidentifiedRow entry={item} />
          )}
        </ListCell>
      )}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
});

export default ReviewList;
