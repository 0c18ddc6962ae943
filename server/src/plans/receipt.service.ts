import { Injectable, Optional } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import type { Profile } from '../profiles/profile.entity';
import { PlanService } from './plan.service';
import { ReceiptVerifier, type VerifiedPurchase } from './receipt-verifier';

@Injectable()
export class ReceiptService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly plans: PlanService,
    @Optional() private readonly verifier?: ReceiptVerifier,
  ) {}

  /** Extends Pro to the receipt's expiry. A plan that already lasts longer is left unchanged. */
  async redeemReceipt(profile: Profile, receipt: string): Promise<void> {
    const { purchaseId, expiresAt } = await this.verifyReceipt(receipt);
    await this.claimPurchase(profile.id, purchaseId);
    const hasLongerPlan =
      profile.plan === 'pro' &&
      (profile.planExpiresAt === null || profile.planExpiresAt >= expiresAt);
    if (!hasLongerPlan) {
      await this.plans.grantPro(profile.id, expiresAt);
    }
  }

  private async verifyReceipt(receipt: string): Promise<VerifiedPurchase> {
    if (!this.verifier) {
      throw new ApiError(
        400,
        'billing_unavailable',
        'This server has no ReceiptVerifier.',
      );
    }
    const purchase = await this.verifier.verifyReceipt(receipt);
    if (!purchase) {
      throw new ApiError(
        400,
        'receipt_invalid',
        'receipt failed verification.',
      );
    }
    if (purchase.expiresAt <= this.clock.now()) {
      throw new ApiError(
        400,
        'receipt_expired',
        `receipt expired at ${purchase.expiresAt.toISOString()}.`,
      );
    }
    return purchase;
  }

  private async claimPurchase(
    profileId: string,
    purchaseId: string,
  ): Promise<void> {
    // The no-op update returns the existing row, also one that a parallel request just inserted.
    const [purchase] = await this.database.query<{ profileId: string }>(
      `INSERT INTO purchases (id, profile_id) VALUES ($1, $2)
       ON CONFLICT (id) DO UPDATE SET profile_id = purchases.profile_id
       RETURNING profile_id AS "profileId"`,
      [purchaseId, profileId],
    );
    if (purchase.profileId !== profileId) {
      throw new ApiError(
        409,
        'receipt_in_use',
        'receipt was redeemed by another account.',
      );
    }
  }
}
