import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import CatalogRow from '../../../components/catalog/CatalogRow';
import IconButton from '../../../components/IconButton';
import Banner from '../../../components/states/Banner';
import { getWriteLabels } from '../../../domain/vaultWrites';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { describeFailure } from '../../../i18n/describeFailure';
import { useAppDispatch } from '../../../store/hooks';
import type { OutboxEntry } from '../../../store/outboxSlice';
import { retryVaultWrite } from '../../../store/outboxThunks';
import { SPACING } from '../../../theme';

const COLLAPSED_ITEM_COUNT = 3;

interface OutboxRowProps {
  entry: OutboxEntry;
  onDiscard(): void;
}

const OutboxRow: FC<OutboxRowProps> = ({ entry, onDiscard }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isExpanded, setIsExpanded] = useState(false);
  const { key, write, refusal } = entry;
  const retry = useAsyncAction(() => dispatch(retryVaultWrite(key)));
  const labels = getWriteLabels(write);
  const shownLabels = isExpanded
    ? labels
    : labels.slice(0, COLLAPSED_ITEM_COUNT);

  return (
    <View>
      <View style={styles.content}>
        <View style={styles.items}>
          {shownLabels.map((label, index) => (
            <CatalogRow
              key={index}
              {...label}
              trailing={
                <Badge tone="warning" label={t(`outbox.types.${write.type}`)} />
              }
            />
          ))}
        </View>
        <View style={styles.discard}>
          <IconButton
            icon="close"
            label={t('common.discard.confirm')}
            onPress={onDiscard}
          />
        </View>
      </View>
      {shownLabels.length < labels.length && (
        <Button
          variant="text"
          label={t('outbox.showAll', { itemCount: labels.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {refusal && (
        <Banner
          tone="error"
          message={describeFailure(t, refusal)}
          action={{ label: t('common.retry'), onPress: retry.run }}
          style={styles.refusal}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center' },
  items: { flex: 1 },
  discard: { marginRight: -SPACING.md },
  refusal: { marginBottom: SPACING.lg },
});

export default OutboxRow;
