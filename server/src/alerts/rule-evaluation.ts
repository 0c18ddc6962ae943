import { addHours } from 'date-fns/addHours';
import type { EpochDay } from '../common/calendar';
import type { Cents } from '../common/money';
import {
  findStepIndex,
  getLastNewlyPricedDay,
  type PriceSeries,
} from '../prices/price-series';
import type { AlertRule } from './alert-rule.entity';
import type { AlertTarget } from './watch.entity';

/** A rule with the current card, finish and tier of its item or watch. */
export type TargetedRule = AlertRule & AlertTarget;

type RuleBase = Pick<
  AlertRule,
  'baseCents' | 'baseDay' | 'baseKey' | 'isHeldByCooldown'
>;

export type RuleOutcome =
  'reset_base' | 'below_threshold' | 'cooldown' | 'fire';

function getBaseKey(
  { refId, finish, tier }: AlertTarget,
  series: PriceSeries,
  day: EpochDay,
): string | null {
  const stepIndex = findStepIndex(series, day);
  if (stepIndex < 0) {
    return null;
  }
  const origin = series.origins[stepIndex];
  return [
    refId,
    finish,
    tier,
    origin.tier,
    origin.source,
    origin.isSharedAcrossLanguages,
    series.linkKey,
  ].join('|');
}

function getCurrentCents(series: PriceSeries): Cents {
  return series.cents[series.cents.length - 1];
}

/** Returns the state of a rule that measures moves from the current price. */
export function createBase(
  target: AlertTarget,
  series: PriceSeries | null,
): RuleBase {
  return {
    baseCents: series && getCurrentCents(series),
    baseDay: series && series.lastObservedDay,
    baseKey: series && getBaseKey(target, series, series.lastObservedDay),
    isHeldByCooldown: false,
  };
}

/**
 * Returns the rule's base if only market moves separate it from the current price. Null after an
 * edit of the item's card or grade, a new link, or a newly priced step.
 */
export function getComparableBase(
  rule: TargetedRule,
  series: PriceSeries | null,
): Cents | null {
  const isComparable =
    series !== null &&
    rule.baseDay !== null &&
    rule.baseDay >= getLastNewlyPricedDay(series) &&
    rule.baseKey === getBaseKey(rule, series, rule.baseDay);
  return isComparable ? rule.baseCents : null;
}

export function evaluateRule(
  rule: TargetedRule,
  series: PriceSeries,
  now: Date,
): RuleOutcome {
  const baseCents = getComparableBase(rule, series);
  if (baseCents === null) {
    return 'reset_base';
  }
  const moveCents = getCurrentCents(series) - baseCents;
  const isAllowedDirection =
    rule.direction === 'both' ||
    rule.direction === (moveCents > 0 ? 'up' : 'down');
  const reachesThreshold =
    Math.abs(moveCents) * 1000 >= rule.thresholdPermille * baseCents;
  if (!isAllowedDirection || !reachesThreshold) {
    return 'below_threshold';
  }
  return rule.lastFiredAt &&
    now < addHours(rule.lastFiredAt, rule.cooldownHours)
    ? 'cooldown'
    : 'fire';
}
