import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/states/EmptyState';
import type { Account } from '../../store/accountApi';
import { useListAlertRulesInfiniteQuery } from '../../store/alertsApi';
import { SPACING } from '../../theme';
import PausedBanner from './PausedBanner';
import PermissionBanner from './PermissionBanner';
import QuietHoursGroup from './QuietHoursGroup';
import RuleRow from './RuleRow';
import TargetList from './TargetList';

interface RuleListProps {
  account: Account | undefined;
}

const RuleList: FC<RuleListProps> = ({ account }) => {
  const { t } = useTranslation();
  const query = useListAlertRulesInfiniteQuery();
  const isFree = account?.plan === 'free';
  const hasRules = Boolean(query.data?.pages[0]?.items.length);
  return (
    <TargetList
      query={query}
      header={
        <View style={styles.header}>
          {isFree && hasRules && <PausedBanner />}
          {account?.plan === 'pro' && (
            <>
              {account.pushAlertsEnabled && (
                <PermissionBanner hasRules={hasRules} />
              )}
              <QuietHoursGroup account={account} />
            </>
          )}
        </View>
      }
      emptyState={
        <EmptyState
          icon="bell-outline"
          title={t(
            isFree ? 'paywall.reasons.alerts.title' : 'alerts.empty.rules',
          )}
          message={t('paywall.reasons.alerts.message')}
        />
      }
      renderRow={rule => <RuleRow rule={rule} isPaused={isFree} />}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, marginBottom: SPACING.lg },
});

export default RuleList;
