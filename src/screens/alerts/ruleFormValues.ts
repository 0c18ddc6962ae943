import type { Formatter } from '../../i18n/Formatter';
import type { AlertRule } from '../../types/alerts';
import { FIELD_RULES } from '../../types/fieldRules.generated';

type RuleSettings = Pick<
  AlertRule,
  'direction' | 'thresholdPct' | 'cooldownHours' | 'enabled'
>;

export interface RuleFormValues extends Pick<
  AlertRule,
  'direction' | 'enabled'
> {
  thresholdPct: string;
  cooldownHours: string;
}

export const RULE_FIELDS = FIELD_RULES.SaveAlertRuleDto;

const DEFAULT_SETTINGS: RuleSettings = {
  direction: 'both',
  thresholdPct: 10,
  cooldownHours: 24,
  enabled: true,
};

/** Reads a number with at most one decimal after a point or a comma. Other text gives NaN. */
function parsePercent(text: string): number {
  return /^\d+([.,]\d?)?$/.test(text.trim())
    ? Number(text.replace(',', '.'))
    : NaN;
}

export function isValidThreshold(text: string): boolean {
  const { minimum, maximum } = RULE_FIELDS.thresholdPct;
  const percent = parsePercent(text);
  return percent >= minimum && percent <= maximum;
}

export function toFormValues(
  formatter: Formatter,
  rule: RuleSettings | null,
): RuleFormValues {
  const { direction, thresholdPct, cooldownHours, enabled } =
    rule ?? DEFAULT_SETTINGS;
  return {
    direction,
    enabled,
    thresholdPct: formatter.formatNumber(thresholdPct),
    cooldownHours: String(cooldownHours),
  };
}

export function toRuleSettings(values: RuleFormValues): RuleSettings {
  return {
    ...values,
    thresholdPct: parsePercent(values.thresholdPct),
    cooldownHours: Number(values.cooldownHours),
  };
}
