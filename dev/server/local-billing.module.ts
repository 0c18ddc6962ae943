import { randomUUID } from 'node:crypto';
import { Body, Global, Module, Post } from '@nestjs/common';
import { addMonths } from 'date-fns/addMonths';
import { Public } from '../../server/src/auth/auth.guard';
import { Clock } from '../../server/src/common/clock';
import { ApiController } from '../../server/src/http/api-controller';
import {
  ReceiptVerifier,
  type VerifiedPurchase,
} from '../../server/src/plans/receipt-verifier';

const RECEIPT_PATTERN = /^dev:([\w-]{1,64}):(\d{1,14})$/;

export function createLocalReceipt({
  purchaseId,
  expiresAt,
}: VerifiedPurchase): string {
  return `dev:${purchaseId}:${expiresAt.getTime()}`;
}

class LocalReceiptVerifier extends ReceiptVerifier {
  async verifyReceipt(receipt: string): Promise<VerifiedPurchase | null> {
    const match = RECEIPT_PATTERN.exec(receipt);
    return (
      match && { purchaseId: match[1], expiresAt: new Date(Number(match[2])) }
    );
  }
}

/** Acts as the store. It runs on the server so that an expiry follows the dev clock. */
@ApiController('dev/purchases')
class LocalStoreController {
  constructor(private readonly clock: Clock) {}

  @Post()
  @Public()
  createPurchase(@Body('planId') planId: string): {
    receipt: string;
    expiresAt: Date;
  } {
    const expiresAt = addMonths(this.clock.now(), planId === 'yearly' ? 12 : 1);
    return {
      receipt: createLocalReceipt({ purchaseId: randomUUID(), expiresAt }),
      expiresAt,
    };
  }
}

@Global()
@Module({
  controllers: [LocalStoreController],
  providers: [{ provide: ReceiptVerifier, useClass: LocalReceiptVerifier }],
  exports: [ReceiptVerifier],
})
export class LocalBillingModule {}
