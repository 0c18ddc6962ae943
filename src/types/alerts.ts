import type { Schemas } from './api';

export type Watch = Schemas['WatchDto'];
export type AlertRule = Schemas['AlertRuleDto'];
export type AlertTarget = Schemas['AlertTargetDto'];
export type PriceAlert = Schemas['AlertDto'];

export const ALERT_LIST_NAMES = ['rules', 'inbox', 'watches'] as const;
export type AlertListName = (typeof ALERT_LIST_NAMES)[number];
