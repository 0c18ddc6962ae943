import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import ListCell from '../../components/ListCell';
import Screen from '../../components/Screen';
import EmptyState from '../../components/states/EmptyState';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { SPACING } from '../../theme';
import type { ImportResult } from '../../types/imports';
import SkippedRow from './SkippedRow';

interface SummaryStepProps {
  result: ImportResult;
}

const SummaryStep: FC<SummaryStepProps> = ({
  result: { rowsAdded, rowsSkipped, errors },
}) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen
      title={t('imports.summaryTitle')}
      footer={
        <Button
          label={t('imports.openVault')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Vault' }, { pop: true })
          }
        />
      }
    >
      <FlatList
        tabIndex={0}
        data={errors}
        keyExtractor={({ row }) => String(row)}
        ListHeaderComponent={
          <EmptyState
            icon={rowsAdded > 0 ? 'check' : 'alert-circle-outline'}
            title={t('imports.added', { count: rowsAdded })}
            message={t('imports.skipped', { count: rowsSkipped })}
          />
        }
        renderItem={({ item: { row, code, value }, index }) => (
          <ListCell isFirst={index === 0} isLast={index === errors.length - 1}>
            <SkippedRow row={row} code={code} value={value} />
          </ListCell>
        )}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
});

export default SummaryStep;
