import type { FC } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ChipGroup from '../../components/forms/ChipGroup';
import Field from '../../components/forms/Field';
import FormIntegerField from '../../components/forms/FormIntegerField';
import SwitchRow from '../../components/forms/SwitchRow';
import TextField from '../../components/forms/TextField';
import { useTextController } from '../../components/forms/useTextController';
import RowGroup from '../../components/RowGroup';
import Surface from '../../components/Surface';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';
import type { AlertTarget } from '../../types/alerts';
import {
  isValidThreshold,
  RULE_FIELDS,
  type RuleFormValues,
} from './ruleFormValues';

interface RuleFieldsProps {
  control: Control<RuleFormValues>;
  target: AlertTarget;
}

const RuleFields: FC<RuleFieldsProps> = ({
  control,
  target: { rule, price },
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { field: direction } = useController({ control, name: 'direction' });
  const { field: enabled } = useController({ control, name: 'enabled' });
  const threshold = useTextController(control, 'thresholdPct', text =>
    isValidThreshold(text)
      ? undefined
      : t('alerts.rule.thresholdRange', RULE_FIELDS.thresholdPct),
  );
  // A rule that is new or switched on again starts from the current price.
  const baseEur = (rule?.enabled && rule.basePriceEur) || price?.valueEur;

  return (
    <>
      <Surface style={styles.fields}>
        <Field label={t('alerts.rule.direction')}>
          <ChipGroup
            label={t('alerts.rule.direction')}
            options={RULE_FIELDS.direction.enum.map(value => ({
              value,
              label: t(`alerts.directions.${value}`),
            }))}
            value={direction.value}
            onChange={direction.onChange}
          />
        </Field>
        <TextField
          {...threshold}
          label={t('alerts.rule.threshold')}
          hint={
            baseEur &&
            t('alerts.rule.baseHint', { base: formatter.formatEuros(baseEur) })
          }
          inputMode="decimal"
          selectTextOnFocus
        />
        <FormIntegerField
          control={control}
          name="cooldownHours"
          label={t('alerts.rule.cooldown')}
          hint={t('alerts.rule.cooldownHint')}
          rule={RULE_FIELDS.cooldownHours}
        />
      </Surface>
      {rule && (
        <RowGroup>
          <SwitchRow
            icon="bell-ring-outline"
            title={t('alerts.rule.enabled')}
            value={enabled.value}
            onChange={enabled.onChange}
          />
        </RowGroup>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
});

export default RuleFields;
