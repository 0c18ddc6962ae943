import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import { getChangeColor } from '../../components/ChangeText';
import TotalValue from '../../components/vault/TotalValue';
import { useFormatter } from '../../hooks/useFormatter';
import { getProfitLabel } from '../../i18n/vaultLabels';
import type { Schemas } from '../../types/api';

interface DayValueProps {
  point: Schemas['HistoryPointDto'];
}

/** The total, cost and profit of the day under the chart's cursor. */
const DayValue: FC<DayValueProps> = ({ point }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { date, totalEur, costEur, profitEur } = point;
  return (
    <>
      <TotalValue
        title={formatter.formatFullDate(date)}
        note={`${t('vault.cost')} ${formatter.formatEuros(costEur)}`}
        totalEur={totalEur}
      />
      <AppText variant="caption" color={getChangeColor(profitEur)}>
        {`${getProfitLabel(t, profitEur)} ${formatter.formatSignedEuros(profitEur)}`}
      </AppText>
    </>
  );
};

export default DayValue;
