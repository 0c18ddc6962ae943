import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Banner from '../../components/states/Banner';
import { getWriteTarget } from '../../domain/vaultWrites';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { SPACING } from '../../theme';
import type { VaultItem } from '../../types/vault';
import type { WriteAction } from './form/useWriteAndClose';

interface DisposalButtonsProps {
  item: VaultItem;
  action: WriteAction;
}

/** Sells or opens an owned item, or undoes either. */
const DisposalButtons: FC<DisposalButtonsProps> = ({ item, action }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  const handleDispose = (type: 'sell' | 'open'): void =>
    navigation.navigate('DisposeItem', { itemId: item.id, type });
  const handleUndo = (): Promise<void> =>
    action.run({
      write: { type: 'undoDisposal', ...getWriteTarget(item) },
      successMessage: t('item.restored'),
    });

  return (
    <>
      <Banner tone="error" message={action.errorMessage} />
      {item.state === 'owned' ? (
        <View style={styles.row}>
          {item.refType === 'sealed' && (
            <Button
              variant="secondary"
              label={t('item.open.title')}
              isDisabled={action.isBusy}
              onPress={() => handleDispose('open')}
              style={styles.button}
            />
          )}
          <Button
            label={t('item.sell.title')}
            isDisabled={action.isBusy}
            onPress={() => handleDispose('sell')}
            style={styles.button}
          />
        </View>
      ) : (
        <Button
          variant="secondary"
          icon="undo"
          label={t(item.state === 'sold' ? 'item.sell.undo' : 'item.open.undo')}
          isDisabled={action.isBusy}
          onPress={handleUndo}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});

export default DisposalButtons;
