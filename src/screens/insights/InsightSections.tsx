import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipGroup from '../../components/forms/ChipGroup';
import Section from '../../components/Section';
import MoverGroups from '../../components/vault/MoverGroups';
import TotalValue from '../../components/vault/TotalValue';
import { useFormatter } from '../../hooks/useFormatter';
import { formatTier } from '../../i18n/catalogLabels';
import type { Schemas } from '../../types/api';
import BreakdownChart from './BreakdownChart';
import LiquidityPanel from './LiquidityPanel';

const MOVER_DAY_COUNTS = [7, 30];

interface InsightSectionsProps {
  insights: Schemas['InsightsDto'];
}

const InsightSections: FC<InsightSectionsProps> = ({ insights }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [dayCount, setDayCount] = useState(7);
  const { priceDate } = insights;
  return (
    <>
      <BreakdownChart
        groups={insights.byType}
        getLabel={({ key }) =>
          t(key === 'sealed' ? 'catalog.sealed' : 'insights.singles')
        }
      >
        <TotalValue
          title={t('home.collectionValue')}
          note={
            priceDate
              ? t('home.priceDate', { date: formatter.formatDate(priceDate) })
              : undefined
          }
          totalEur={insights.totalEur}
        />
      </BreakdownChart>
      <Section title={t('insights.bySet')}>
        <BreakdownChart
          groups={insights.bySet}
          getLabel={({ name }) => name ?? t('insights.otherSets')}
        />
      </Section>
      <Section title={t('insights.byGrade')}>
        <BreakdownChart
          groups={insights.byGrade}
          getLabel={({ key }) => formatTier(t, key)}
        />
      </Section>
      <LiquidityPanel liquidity={insights.liquidity} />
      <Section title={t('insights.movers')}>
        <ChipGroup<number>
          label={t('insights.movers')}
          options={MOVER_DAY_COUNTS.map(value => ({
            value,
            label: t('insights.days', { dayCount: value }),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
      </Section>
      <MoverGroups
        movers={dayCount === 7 ? insights.movers7d : insights.movers30d}
        dayCount={dayCount}
      />
    </>
  );
};

export default InsightSections;
