import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChangeText from '../../components/ChangeText';
import TotalValue from '../../components/vault/TotalValue';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme';
import type { VaultSummary } from '../../types/vault';

interface CurrentValueProps {
  summary: VaultSummary;
}

const CurrentValue: FC<CurrentValueProps> = ({ summary }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  // A cached summary's own `today` can be days old.
  const today = useToday();
  const priceDate = summary.priceDate ?? today;
  const date = formatter.formatDate(priceDate);
  return (
    <>
      <TotalValue
        title={t('home.collectionValue')}
        note={summary.priceDate ? t('home.priceDate', { date }) : undefined}
        totalEur={summary.totalEur}
      />
      <View style={styles.changes}>
        <ChangeText
          amountEur={summary.changeTodayEur}
          period={
            priceDate === today ? t('home.today') : t('home.onDate', { date })
          }
        />
        <ChangeText
          amountEur={summary.change7dEur}
          percent={summary.change7dPercent}
          period={t('home.sevenDays')}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  changes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});

export default CurrentValue;
