import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import CatalogRow from '../../components/catalog/CatalogRow';
import PriceLabel from '../../components/prices/PriceLabel';
import RowGroup from '../../components/RowGroup';
import { useFormatter } from '../../hooks/useFormatter';
import { formatPriceSource } from '../../i18n/priceLabels';
import type { AlertTarget } from '../../types/alerts';

interface TargetSummaryProps {
  target: Pick<AlertTarget, 'entry' | 'finish' | 'tier' | 'price'>;
}

const TargetSummary: FC<TargetSummaryProps> = ({
  target: { entry, finish, tier, price },
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <RowGroup
      footnote={
        price
          ? formatPriceSource(t, formatter, price)
          : t('alerts.rule.unpriced')
      }
    >
      <CatalogRow
        entry={entry}
        finish={finish}
        tier={tier}
        trailing={<PriceLabel price={price} />}
      />
    </RowGroup>
  );
};

export default TargetSummary;
