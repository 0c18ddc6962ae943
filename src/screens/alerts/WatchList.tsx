import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CatalogRow from '../../components/catalog/CatalogRow';
import ChangeText from '../../components/ChangeText';
import PriceLabel from '../../components/prices/PriceLabel';
import EmptyState from '../../components/states/EmptyState';
import { getTargetSelection } from '../../domain/alertTargets';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useListWatchesInfiniteQuery } from '../../store/alertsApi';
import type { CatalogSelection } from '../../types/routes';
import TargetList from './TargetList';

interface WatchListProps {
  onSelect(selection: CatalogSelection): void;
}

const WatchList: FC<WatchListProps> = ({ onSelect }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useListWatchesInfiniteQuery();
  return (
    <TargetList
      query={query}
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
                  period={t('alerts.watch.period')}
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

export default WatchList;
