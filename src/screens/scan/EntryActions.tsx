import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useAppDispatch } from '../../store/hooks';
import { scanRetried } from '../../store/scanStackSlice';
import { SPACING } from '../../theme';
import type { ScannedCard, StackEntry } from '../../types/scan';

interface EntryActionsProps {
  entry: StackEntry;
}

const EntryActions: FC<EntryActionsProps> = ({ entry }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { id, card, status } = entry;

  const handleAdd = ({ refId, finish, tier }: ScannedCard): void =>
    navigation.navigate('AddItem', { refId, finish, tier, stackEntryId: id });

  if (status === 'pending') {
    return null;
  }
  return (
    <View style={styles.actions}>
      <Button
        label={t('scan.searchInstead')}
        variant="secondary"
        onPress={() => navigation.navigate('ScanSearch', { entryId: id })}
        style={styles.button}
      />
      {card && (
        <Button
          label={t('catalog.addToVault')}
          onPress={() => handleAdd(card)}
          style={styles.button}
        />
      )}
      {status === 'failed' && (
        <Button
          label={t('common.retry')}
          onPress={() => dispatch(scanRetried(id))}
          style={styles.button}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.xs },
  button: { flexGrow: 1, flexShrink: 1 },
});

export default EntryActions;
