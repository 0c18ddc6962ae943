import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import { useGetAccountQuery } from '../../store/accountApi';
import { useGetAlertTargetQuery } from '../../store/alertsApi';
import type { StackScreenProps } from '../../types/routes';
import Paywall from '../paywall/Paywall';
import PausedRule from './PausedRule';
import RuleForm from './RuleForm';

const AlertRuleScreen: FC<StackScreenProps<'AlertRule'>> = ({ route }) => {
  const { t } = useTranslation();
  const isFree = useGetAccountQuery().data?.plan === 'free';
  const query = useGetAlertTargetQuery(route.params);
  const target = query.currentData;

  if (!target) {
    return (
      <Screen title={t('alerts.rule.title')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  if (isFree) {
    return target.rule ? (
      <PausedRule rule={target.rule} />
    ) : (
      <Paywall reason="alerts" />
    );
  }
  return <RuleForm target={target} itemId={route.params.itemId} />;
};

export default AlertRuleScreen;
