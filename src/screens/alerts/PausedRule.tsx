import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useFormatter } from '../../hooks/useFormatter';
import type { AlertRule } from '../../types/alerts';
import DeleteRuleButton from './DeleteRuleButton';
import PausedBanner from './PausedBanner';
import TargetSummary from './TargetSummary';
import { useRuleDeletion } from './useRuleDeletion';

interface PausedRuleProps {
  rule: AlertRule;
}

/** The read-only view of a rule after Pro has lapsed. */
const PausedRule: FC<PausedRuleProps> = ({ rule }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const deletion = useRuleDeletion();
  return (
    <Screen
      title={t('alerts.rule.title')}
      actions={<DeleteRuleButton onDelete={() => deletion.run(rule.id)} />}
    >
      <ScrollContent>
        <PausedBanner />
        <TargetSummary target={rule} />
        <RowGroup>
          <ListRow
            title={t('alerts.rule.direction')}
            subtitle={t(`alerts.directions.${rule.direction}`)}
          />
          <ListRow
            title={t('alerts.rule.threshold')}
            subtitle={formatter.formatNumber(rule.thresholdPct)}
          />
          <ListRow
            title={t('alerts.rule.cooldown')}
            subtitle={formatter.formatNumber(rule.cooldownHours)}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
};

export default PausedRule;
