import { ApiError } from '../common/api-error';
import type { Plan } from '../profiles/profile.entity';

export const PRO_FEATURES = ['alerts', 'insights'] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

export interface PlanLimits {
  /** Null means unlimited. */
  scansPerDay: number | null;
  vaultUnits: number;
  features: ProFeature[];
}

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { scansPerDay: 20, vaultUnits: 300, features: [] },
  pro: {
    scansPerDay: null,
    vaultUnits: 20_000,
    features: [...PRO_FEATURES],
  },
};

/** The app opens its Paywall with `reason` when it receives this error. */
export class PlanLimitError extends ApiError {
  constructor(reason: 'scans' | 'vault' | ProFeature, message: string) {
    super(403, 'plan_limit', message, { reason });
  }
}
