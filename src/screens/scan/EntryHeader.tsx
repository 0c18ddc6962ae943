import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { SPACING } from '../../theme';
import type { StackEntry } from '../../types/scan';
import TierChip from './TierChip';
import { useEntryStatus } from './useEntryStatus';
import { useRemoveEntries } from './useRemoveEntries';

interface EntryHeaderProps {
  entry: StackEntry;
}

const EntryHeader: FC<EntryHeaderProps> = ({ entry }) => {
  const { t } = useTranslation();
  const { icon, title } = useEntryStatus(entry);
  const removeEntries = useRemoveEntries();
  return (
    <View style={styles.header}>
      <Icon {...icon} size={18} />
      <AppText role="heading" variant="captionStrong" style={styles.title}>
        {title}
      </AppText>
      {entry.card && <TierChip entryId={entry.id} card={entry.card} />}
      <IconButton
        icon="trash-can-outline"
        label={t('scan.remove')}
        onPress={() => removeEntries([entry])}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    marginRight: -SPACING.sm,
  },
  title: { flex: 1 },
});

export default EntryHeader;
