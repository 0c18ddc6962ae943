import { type FC, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import type { StackEntry } from '../../types/scan';
import EntryActions from './EntryActions';
import EntryHeader from './EntryHeader';
import EntryResult from './EntryResult';
import StackStrip from './StackStrip';
import { useResultAnnouncement } from './useResultAnnouncement';

// In less window height, at a font scale of 1, fixed buttons would leave no room for the price.
const MIN_FIXED_ACTIONS_HEIGHT = 480;

interface ResultPanelProps {
  entries: StackEntry[];
}

/** Shows the newest scan, or the one that was tapped in the strip since then. */
const ResultPanel: FC<ResultPanelProps> = ({ entries }) => {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const hasFixedActions = height / fontScale >= MIN_FIXED_ACTIONS_HEIGHT;
  const newestEntry = entries[entries.length - 1];
  const [selection, setSelection] = useState({
    entryId: '',
    newestEntryId: '',
  });
  const selectedEntry =
    selection.newestEntryId === newestEntry.id
      ? entries.find(({ id }) => id === selection.entryId)
      : undefined;
  const entry = selectedEntry ?? newestEntry;
  useResultAnnouncement(newestEntry);

  return (
    <View style={styles.panel}>
      <EntryHeader entry={entry} />
      <ScrollView
        key={entry.id}
        persistentScrollbar
        style={styles.scrollView}
        contentContainerStyle={styles.result}
      >
        <EntryResult entry={entry} />
        {!hasFixedActions && <EntryActions entry={entry} />}
      </ScrollView>
      {hasFixedActions && <EntryActions entry={entry} />}
      <StackStrip
        entries={entries}
        selectedId={entry.id}
        onSelect={entryId =>
          setSelection({ entryId, newestEntryId: newestEntry.id })
        }
      />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  // A fixed height keeps the guide and the shutter still from one card to the next.
  panel: {
    height: '45%',
    minHeight: 304,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  scrollView: { marginHorizontal: -SPACING.lg },
  result: { flexGrow: 1, paddingHorizontal: SPACING.lg },
}));

export default ResultPanel;
