import { type FC, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import ChartPlaceholder from '../../components/chart/ChartPlaceholder';
import LineChart from '../../components/chart/LineChart';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/rootReducer';
import { useGetItemHistoryQuery } from '../../store/vaultApi';
import type { VaultItem } from '../../types/vault';

interface ItemChartProps {
  item: VaultItem;
}

/** The item's own value since its purchase, against its cost. */
const ItemChart: FC<ItemChartProps> = ({ item: { id, price, costEur } }) => {
  const { t } = useTranslation();
  const { currentData: history, isFetching } = useGetItemHistoryQuery(id);
  const points = useMemo(
    () => history?.points.map(point => ({ ...point, costEur })),
    [history, costEur],
  );
  const isOnline = useAppSelector(selectIsOnline);
  const isVisible = points ? points.length > 1 : isOnline && price !== null;
  if (!isVisible) {
    return null;
  }
  return (
    <View>
      <AppText variant="caption" color="textSecondary">
        {t('item.history')}
      </AppText>
      {points ? (
        <LineChart label={t('item.history')} points={points} />
      ) : (
        <ChartPlaceholder isLoading={isFetching} />
      )}
    </View>
  );
};

export default ItemChart;
