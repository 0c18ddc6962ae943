import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { type Plan, Profile } from '../profiles/profile.entity';
import { ProfileService } from '../profiles/profile.service';
import {
  PLAN_LIMITS,
  PlanLimitError,
  type PlanLimits,
  type ProFeature,
} from './plan-limits';
import { getScanDayEnd } from './scan-day';

type Subscriber = Pick<Profile, 'plan' | 'planExpiresAt'>;
type UpgradeListener = (profileId: string) => Promise<void>;

/** Enforces every plan limit. A write must pass a profile that it read under the profile lock. */
@Injectable()
export class PlanService {
  private readonly upgradeListeners: UpgradeListener[] = [];

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly profiles: ProfileService,
  ) {}

  getPlan({ plan, planExpiresAt }: Subscriber): Plan {
    return planExpiresAt && planExpiresAt <= this.clock.now() ? 'free' : plan;
  }

  getLimits(profile: Subscriber): PlanLimits {
    return PLAN_LIMITS[this.getPlan(profile)];
  }

  hasFeature(profile: Subscriber, feature: ProFeature): boolean {
    return this.getLimits(profile).features.includes(feature);
  }

  assertFeature(profile: Subscriber, feature: ProFeature): void {
    if (!this.hasFeature(profile, feature)) {
      throw new PlanLimitError(
        feature,
        `Feature "${feature}" requires plan "pro".`,
      );
    }
  }

  /** `unitCount` is the number of units that the vault would hold after the write. */
  assertVaultCapacity(profile: Subscriber, unitCount: number): void {
    const { vaultUnits } = this.getLimits(profile);
    if (unitCount > vaultUnits) {
      throw new PlanLimitError(
        'vault',
        `The vault would hold ${unitCount} units; the plan limit is ${vaultUnits}.`,
      );
    }
  }

  /** Returns null if the plan has unlimited scans. */
  getRemainingScans(profile: Profile): number | null {
    const { scansPerDay } = this.getLimits(profile);
    if (scansPerDay === null) {
      return null;
    }
    return this.isScanDayOver(profile)
      ? scansPerDay
      : Math.max(0, scansPerDay - profile.scansToday);
  }

  assertScanAvailable(profile: Profile): void {
    if (this.getRemainingScans(profile) === 0) {
      throw new PlanLimitError(
        'scans',
        `The plan limit of ${this.getLimits(profile).scansPerDay} scans per day is reached.`,
      );
    }
  }

  /** Counts one scan against the daily limit, and returns the updated profile. */
  async consumeScan(profile: Profile): Promise<Profile> {
    this.assertScanAvailable(profile);
    if (this.getLimits(profile).scansPerDay === null) {
      return profile;
    }
    const changes = this.isScanDayOver(profile)
      ? {
          scansToday: 1,
          scanDayEndsAt: getScanDayEnd(
            this.clock.now(),
            profile.timezone,
            profile.scanDayEndsAt,
          ),
        }
      : { scansToday: profile.scansToday + 1 };
    await this.database.manager.update(Profile, profile.id, changes);
    return { ...profile, ...changes };
  }

  /** `listener` runs in the transaction that grants Pro to a free or lapsed account. */
  addUpgradeListener(listener: UpgradeListener): void {
    this.upgradeListeners.push(listener);
  }

  grantPro(profileId: string, planExpiresAt: Date): Promise<void> {
    return this.database.runInTransaction(async () => {
      const previousProfile = await this.profiles.lockProfile(profileId);
      await this.database.manager.update(Profile, profileId, {
        plan: 'pro',
        planExpiresAt,
      });
      if (previousProfile && this.getPlan(previousProfile) === 'free') {
        for (const listener of this.upgradeListeners) {
          await listener(profileId);
        }
      }
    });
  }

  private isScanDayOver({ scanDayEndsAt }: Profile): boolean {
    return !scanDayEndsAt || scanDayEndsAt <= this.clock.now();
  }
}
