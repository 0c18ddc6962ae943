import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Banner from '../../components/states/Banner';
import QueryView from '../../components/states/QueryView';
import { useServices } from '../../hooks/useServices';
import { useGetAccountQuery } from '../../store/accountApi';
import { useGetPlanLimitsQuery } from '../../store/plansApi';
import type { PaywallReason } from '../../types/routes';
import PaywallHero from './PaywallHero';
import PlanComparison from './PlanComparison';
import PurchasePanel from './PurchasePanel';

interface PaywallProps {
  reason?: PaywallReason;
  onUpgrade?(): void;
}

/** A whole screen. A Pro screen renders it in place of its own content until the user upgrades. */
const Paywall: FC<PaywallProps> = ({ reason, onUpgrade }) => {
  const { t } = useTranslation();
  const { billing } = useServices();
  const limitsQuery = useGetPlanLimitsQuery();
  // A refusal that leads here can mean that the cached plan has lapsed.
  const { data: account } = useGetAccountQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const isPro = account?.plan === 'pro';
  const offer = billing ? (
    <PurchasePanel billing={billing} onUpgrade={onUpgrade} />
  ) : (
    <Banner tone="info" message={t('errors.billing_unavailable')} />
  );

  return (
    <Screen title={t('paywall.title')} footer={isPro ? null : offer}>
      <QueryView query={limitsQuery}>
        {limits => (
          <ScrollContent>
            <PaywallHero account={account} limits={limits} reason={reason} />
            <PlanComparison limits={limits} />
            {billing && (
              <AppText variant="footnote" color="textSecondary">
                {t('paywall.terms')}
              </AppText>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default Paywall;
