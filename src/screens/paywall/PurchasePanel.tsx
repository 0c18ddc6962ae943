import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Banner from '../../components/states/Banner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../../hooks/useToast';
import type { Billing, Entitlement } from '../../services/Billing';
import {
  useListBillingPlansQuery,
  useRedeemReceiptMutation,
} from '../../store/plansApi';
import { SPACING } from '../../theme';
import PlanOption from './PlanOption';

interface PurchasePanelProps {
  billing: Billing;
  onUpgrade?(): void;
}

const PurchasePanel: FC<PurchasePanelProps> = ({ billing, onUpgrade }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { data: plans = [], isFetching, refetch } = useListBillingPlansQuery();
  const [redeemReceipt] = useRedeemReceiptMutation();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const activatePro = async ({ receipt }: Entitlement): Promise<void> => {
    await redeemReceipt(receipt).unwrap();
    showToast({ message: t('paywall.welcome') });
    onUpgrade?.();
  };

  const purchasePlan = async (): Promise<void> => {
    const entitlement = await billing.purchase(plans[selectedIndex].id);
    if (entitlement) {
      await activatePro(entitlement);
    }
  };

  const restorePurchase = async (): Promise<void> => {
    const entitlement = await billing.restore();
    if (entitlement) {
      await activatePro(entitlement);
    } else {
      showToast({ message: t('paywall.nothingToRestore') });
    }
  };

  // One action runs both, so that a purchase and a restore cannot overlap.
  const storeAction = useAsyncAction(
    (operation: () => Promise<void>) => operation(),
    'inline',
  );

  return (
    <>
      <Banner tone="error" message={storeAction.errorMessage} />
      {plans.length === 0 && !isFetching && (
        <Banner
          tone="warning"
          message={t('paywall.plansUnavailable')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      <View
        role="radiogroup"
        aria-label={t('paywall.rows.plan')}
        style={styles.options}
      >
        {plans.map((plan, index) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </View>
      <View>
        <Button
          label={t('paywall.purchase')}
          isDisabled={plans.length === 0}
          isLoading={storeAction.isPending}
          onPress={() => storeAction.run(purchasePlan)}
        />
        <Button
          variant="text"
          label={t('paywall.restore')}
          isDisabled={storeAction.isPending}
          onPress={() => storeAction.run(restorePurchase)}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.sm },
});

export default PurchasePanel;
