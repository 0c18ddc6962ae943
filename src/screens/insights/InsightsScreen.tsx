import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import QueryView from '../../components/states/QueryView';
import EmptyVault from '../../components/vault/EmptyVault';
import { isApiFailure } from '../../services/ApiFailure';
import { useGetInsightsQuery } from '../../store/insightsApi';
import Paywall from '../paywall/Paywall';
import InsightSections from './InsightSections';

const InsightsScreen: FC = () => {
  const { t } = useTranslation();
  const query = useGetInsightsQuery();

  if (isApiFailure(query.error) && query.error.code === 'plan_limit') {
    return <Paywall reason="insights" />;
  }
  return (
    <Screen title={t('vault.insights')}>
      <QueryView query={query}>
        {insights => (
          <ScrollContent onRefresh={query.refetch}>
            {insights.unitCount === 0 ? (
              <EmptyVault />
            ) : (
              <InsightSections insights={insights} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default InsightsScreen;
