import { type FC, memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ConfirmDialog from '../../../components/ConfirmDialog';
import RowGroup from '../../../components/RowGroup';
import { useAppDispatch } from '../../../store/hooks';
import { type OutboxEntry, writeRemoved } from '../../../store/outboxSlice';
import { SPACING } from '../../../theme';
import OutboxRow from './OutboxRow';

interface OutboxSectionProps {
  entries: OutboxEntry[];
}

/** Lists the writes that the server has refused, and then those that it has not yet answered. */
const OutboxSection: FC<OutboxSectionProps> = ({ entries }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [discardKey, setDiscardKey] = useState<string | null>(null);
  const entryToDiscard = entries.find(entry => entry.key === discardKey);
  const refusedEntries = entries.filter(entry => entry.refusal);
  const pendingEntries = entries.filter(entry => !entry.refusal);

  const renderRow = (entry: OutboxEntry): ReactElement => (
    <OutboxRow
      key={entry.key}
      entry={entry}
      onDiscard={() => setDiscardKey(entry.key)}
    />
  );

  if (entries.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      {refusedEntries.length > 0 && (
        <RowGroup title={t('outbox.refusedTitle')}>
          {refusedEntries.map(renderRow)}
        </RowGroup>
      )}
      {pendingEntries.length > 0 && (
        <RowGroup
          title={t('outbox.pendingTitle')}
          footnote={t('outbox.pendingFootnote')}
        >
          {pendingEntries.map(renderRow)}
        </RowGroup>
      )}
      {entryToDiscard && (
        <ConfirmDialog
          isVisible
          title={t('outbox.discard.title')}
          message={t(
            entryToDiscard.wasAttempted && !entryToDiscard.refusal
              ? 'outbox.discard.attempted'
              : 'outbox.discard.message',
          )}
          confirmLabel={t('common.discard.confirm')}
          isDestructive
          onConfirm={() => dispatch(writeRemoved(entryToDiscard.key))}
          onCancel={() => setDiscardKey(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: SPACING.lg, marginTop: SPACING.sm },
});

export default memo(OutboxSection);
