import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import CatalogRow from '../../components/catalog/CatalogRow';
import { getChangeColor } from '../../components/ChangeText';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Stat from '../../components/Stat';
import QueryView from '../../components/states/QueryView';
import StatRow from '../../components/StatRow';
import Surface from '../../components/Surface';
import TotalValue from '../../components/vault/TotalValue';
import { getItemSelection } from '../../domain/itemSelection';
import { useFormatter } from '../../hooks/useFormatter';
import { markEstimate } from '../../i18n/priceLabels';
import { useGetAllPsa10Query } from '../../store/vaultApi';
import { SPACING } from '../../theme';
import type { StackScreenProps } from '../../types/routes';

const AllPsa10Screen: FC<StackScreenProps<'AllPsa10'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = useGetAllPsa10Query();
  return (
    <Screen title={t('vault.allPsa10.title')}>
      <QueryView query={query}>
        {report => (
          <ScrollContent onRefresh={query.refetch}>
            <Surface style={styles.totals}>
              <TotalValue
                title={t('vault.allPsa10.total')}
                totalEur={report.allPsa10Eur}
              />
              <StatRow>
                <Stat
                  label={t('item.currentValue')}
                  value={formatter.formatEuros(report.totalEur)}
                />
                <Stat
                  label={t('vault.allPsa10.difference')}
                  value={formatter.formatSignedEuros(report.gainEur)}
                  color={getChangeColor(report.gainEur)}
                />
              </StatRow>
              <AppText variant="caption" color="textSecondary">
                {t('vault.allPsa10.coverage', {
                  pricedCount: formatter.formatNumber(report.psa10PricedCount),
                  cardCount: formatter.formatNumber(report.cardCount),
                })}
              </AppText>
            </Surface>
            <RowGroup
              title={t('vault.allPsa10.topGains')}
              footnote={t('vault.allPsa10.footnote')}
            >
              {report.topGains.length === 0 && (
                <ListRow title={t('vault.allPsa10.noGains')} />
              )}
              {report.topGains.map(({ item, psa10ValueEur, gainEur }) => (
                <CatalogRow
                  key={item.id}
                  entry={item.entry}
                  finish={item.finish}
                  tier={item.tier}
                  quantity={item.quantity}
                  onPress={() =>
                    navigation.navigate('CardDetail', getItemSelection(item))
                  }
                  trailing={
                    <>
                      <AppText variant="bodyStrong">
                        {formatter.formatEuros(psa10ValueEur)}
                      </AppText>
                      <AppText variant="footnote" color="gain">
                        {markEstimate(
                          formatter.formatSignedEuros(gainEur),
                          item.isEstimated,
                        )}
                      </AppText>
                    </>
                  }
                />
              ))}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  totals: { gap: SPACING.sm },
});

export default AllPsa10Screen;
