import { nanoid } from '@reduxjs/toolkit';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import CatalogRow from '../../components/catalog/CatalogRow';
import IconButton from '../../components/IconButton';
import PriceLabel from '../../components/prices/PriceLabel';
import {
  type CardGroup,
  MAX_STACK_SIZE,
  summarizeStack,
} from '../../domain/scanStack';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { entriesAdded, selectStackSize } from '../../store/scanStackSlice';
import { removeStackEntries } from '../../store/scanStackThunks';
import { SPACING } from '../../theme';
import { useRemoveEntries } from './useRemoveEntries';

interface CardGroupRowProps {
  group: CardGroup;
}

const CardGroupRow: FC<CardGroupRowProps> = ({ group: { card, entries } }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const removeEntries = useRemoveEntries();
  const isStackFull = useAppSelector(selectStackSize) >= MAX_STACK_SIZE;
  const { name } = card.entry;
  const label = t('scan.review.quantity', { name });
  const lastEntry = entries[entries.length - 1];

  const handleCorrect = (): void =>
    navigation.navigate('CorrectScan', {
      entryIds: entries.map(entry => entry.id),
    });

  return (
    <>
      <CatalogRow
        entry={card.entry}
        finish={card.finish}
        tier={card.tier}
        quantity={entries.length}
        trailing={
          <PriceLabel
            price={card.price}
            valueEur={summarizeStack(entries).total?.valueEur}
          />
        }
        onPress={handleCorrect}
      />
      <View style={styles.controls}>
        <IconButton
          icon="minus-circle-outline"
          color="primary"
          label={t('common.decrease', { label })}
          isDisabled={entries.length === 1}
          onPress={() => dispatch(removeStackEntries([lastEntry.id]))}
        />
        <AppText variant="bodyStrong">{entries.length}</AppText>
        <IconButton
          icon="plus-circle-outline"
          color="primary"
          label={t('common.increase', { label })}
          isDisabled={isStackFull}
          onPress={() =>
            dispatch(entriesAdded([{ ...lastEntry, id: nanoid() }]))
          }
        />
        <View style={styles.spacer} />
        <IconButton
          icon="pencil-outline"
          label={t('scan.review.correct', { name })}
          onPress={handleCorrect}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('scan.review.remove', { name })}
          onPress={() => removeEntries(entries)}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.sm,
    marginLeft: 36,
    marginRight: -SPACING.sm,
  },
  spacer: { flex: 1 },
});

export default CardGroupRow;
