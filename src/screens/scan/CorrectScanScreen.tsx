import { useIsFocused } from '@react-navigation/native';
import { type FC, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import Surface from '../../components/Surface';
import { useAppSelector } from '../../store/hooks';
import { selectStackEntries } from '../../store/scanStackSlice';
import { SPACING } from '../../theme';
import type { StackScreenProps } from '../../types/routes';
import EntryActions from './EntryActions';
import EntryHeader from './EntryHeader';
import EntryResult from './EntryResult';

/** Shows each copy on its own, so that one of several duplicates can get another finish or card. */
const CorrectScanScreen: FC<StackScreenProps<'CorrectScan'>> = ({
  navigation,
  route,
}) => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const entries = useAppSelector(selectStackEntries).filter(entry =>
    route.params.entryIds.includes(entry.id),
  );
  const isEmpty = entries.length === 0;

  useEffect(() => {
    if (isEmpty && isFocused) {
      navigation.goBack();
    }
  }, [isEmpty, isFocused, navigation]);

  return (
    <Screen
      title={t('scan.correctTitle')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <FlatList
        data={entries}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <Surface style={styles.entry}>
            <EntryHeader entry={item} />
            <EntryResult entry={item} />
            <EntryActions entry={item} />
          </Surface>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
  entry: { paddingTop: 0 },
});

export default CorrectScanScreen;
