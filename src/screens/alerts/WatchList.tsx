import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import CatalogRow from '../../components/catalog/CatalogRow';
import ChangeText from '../../components/ChangeText';
import PriceLabel from '../../components/prices/PriceLabel';
import Section from '../../components/Section';
import EmptyState from '../../components/states/EmptyState';
import { getTargetSelection } from '../../domain/alertTargets';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useListWatchesInfiniteQuery } from '../../store/alertsApi';
import { SPACING } from '../../theme';
import type { CatalogSelection } from '../../types/routes';
import TargetList from './TargetList';

interface WatchListProps {
  onSelect(selection: CatalogSelection): void;
}

const WatchList: FC<WatchListProps> = ({ onSelect }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useListWatchesInfiniteQuery();
  const hasWatches = Boolean(query.data?.pages[0]?.items.length);
  return (
    <TargetList
      query={query}
      header={
        hasWatches ? (
          <View style={styles.header}>
            <Section title={t('alerts.watch.heading')} />
          </View>
        ) : undefined
      }
      emptyState={
        <EmptyState
          icon="star-outline"
          title={t('alerts.empty.watches')}
          message={t('alerts.empty.watchesHint')}
        >
          <Button
            icon="magnify"
            label={t('alerts.empty.findCard')}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Search' }, { pop: true })
            }
          />
        </EmptyState>
      }
      renderRow={watch => (
        <CatalogRow
          entry={watch.entry}
          finish={watch.finish}
          tier={watch.tier}
          trailing={
            <>
              <PriceLabel price={watch.price} />
              {watch.change7dPercent !== null && (
                <ChangeText
                  percent={watch.change7dPercent}

                  variant="footnote"
                />
              )}
            </>
          }
          onPress={() => onSelect(getTargetSelection(watch))}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.sm },
});

export default WatchList;
