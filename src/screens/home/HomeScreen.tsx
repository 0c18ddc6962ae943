import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import QueryView from '../../components/states/QueryView';
import Surface from '../../components/Surface';
import EmptyVault from '../../components/vault/EmptyVault';
import MoverGroups from '../../components/vault/MoverGroups';
import TotalValue from '../../components/vault/TotalValue';
import ValuationNotes from '../../components/vault/ValuationNotes';
import { isVaultEmpty } from '../../domain/vaultSummary';
import { useVaultRefresh } from '../../hooks/useVaultRefresh';
import {
  useGetVaultHistoryQuery,
  useGetVaultMoversQuery,
  useGetVaultSummaryQuery,
} from '../../store/vaultApi';
import type { TabScreenProps } from '../../types/routes';
import type { HistoryRange } from '../../types/vault';
import OutboxBanner from './OutboxBanner';
import ValueCard from './ValueCard';

const MOVER_DAY_COUNT = 7;

const HomeScreen: FC<TabScreenProps<'Home'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const [range, setRange] = useState<HistoryRange>('30d');
  const summaryQuery = useGetVaultSummaryQuery();
  const historyQuery = useGetVaultHistoryQuery(range);
  const moversQuery = useGetVaultMoversQuery();
  const refreshVault = useVaultRefresh(historyQuery);

  return (
    <Screen
      title={t('common.appName')}
      actions={
        <>
          <IconButton
            icon="bell-outline"
            label={t('home.alerts')}
            onPress={() => navigation.navigate('Alerts')}
          />
          <IconButton
            icon="account-circle-outline"
            label={t('home.myProfile')}
            onPress={() => navigation.navigate('MyProfile')}
          />
        </>
      }
    >
      <QueryView
        query={{ ...summaryQuery, refetch: refreshVault }}
        secondaryQueries={[historyQuery, moversQuery]}
      >
        {summary => (
          <ScrollContent onRefresh={refreshVault}>
            <OutboxBanner onOpenVault={() => navigation.navigate('Vault')} />
            {isVaultEmpty(summary) ? (
              <>
                <Surface>
                  <TotalValue
                    title={t('home.collectionValue')}
                    totalEur={summary.totalEur}
                  />
                </Surface>
                <EmptyVault />
              </>
            ) : (
              <>
                <ValueCard
                  summary={summary}
                  historyQuery={historyQuery}
                  range={range}
                  onRangeChange={setRange}
                >
                  <ValuationNotes
                    summary={summary}
                    onOpenList={filter =>
                      navigation.navigate('Vault', { filter })
                    }
                  />
                </ValueCard>
                {moversQuery.data && (
                  <MoverGroups
                    movers={moversQuery.data}
                    dayCount={MOVER_DAY_COUNT}
                  />
                )}
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default HomeScreen;
