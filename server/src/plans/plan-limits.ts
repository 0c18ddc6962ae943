import { ApiError } from '../common/api-error';
import type { Plan } from '../profiles/profile.entity';

export type ProFeature = 'alerts' | 'insights';

export interface PlanLimits {
  /** Null means unlimited. */
  scansPerDay: number | null;
  vaultUnits: number;
  features: readonly ProFeature[];
}

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { scansPerDay: 20, vaultUnits: 300, features: [] },
  pro: {
    scansPerDay: null,
    vaultUnits: 20_000,
    features: ['alerts', 'insights'],
  },
};

/** The app opens its Paywall with `reason` when it receives this error. */
export class PlanLimitError extends ApiError {
  constructor(reason: 'scans' | 'vault' | ProFeature, message: string) {
    super(403, 'plan_limit', message, { reason });
  }
}
