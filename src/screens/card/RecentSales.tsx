import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { useFormatter } from '../../hooks/useFormatter';
import type { TierPrice } from '../../types/prices';
import { formatTierName } from './tierLabels';

interface RecentSalesProps {
  price: TierPrice;
}

const RecentSales: FC<RecentSalesProps> = ({ price }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <RowGroup
      title={t('card.recentSales', { tier: formatTierName(t, price.tier) })}
    >
      {price.recentSales.map((sale, index) => (
        <ListRow
          key={index}
          title={formatter.formatDate(sale.date)}
          subtitle={sale.source}
          trailing={
            <AppText variant="bodyStrong">
              {formatter.formatEuros(sale.amountEur)}
            </AppText>
          }
        />
      ))}
    </RowGroup>
  );
};

export default RecentSales;
