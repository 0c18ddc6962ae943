import { loadMarket } from '../support/market-fixture';
import { TEST_TODAY, type TestServer } from '../support/test-server';
import type { VaultClient } from '../support/vault-fixture';
import {
  formatCents,
  formatDay,
  type ReferenceItem,
  type ReferencePrice,
} from './reference-valuation';

export const CARDS = [1, 2, 3].map(productId => ({
  refId: `en:tst-${productId}`,
  productId,
}));

export const GRADINGS: Record<string, object> = {
  raw_NM: { condition: 'NM' },
  raw_LP: { condition: 'LP' },
  PSA_10: { grader: 'PSA', grade: 10 },
};

/** Random input. Each operation reads the fields that it needs. */
export interface Operands {
  refId: string;
  tier: string;
  itemIndex: number;
  quantity: number;
  daysAgo: number;
  typedCents: number | null;
  /** A null is a missing price. */
  priceCents: (number | null)[];
}

function formatOptionalCents(cents: number | null) {
  return cents === null ? null : formatCents(cents);
}

/** Applies each operation to the server and to plain lists of items and prices. */
export class VaultSimulation {
  items: ReferenceItem[] = [];
  prices: ReferencePrice[] = [];
  today = Date.parse(TEST_TODAY) / 86_400_000;

  constructor(
    private readonly server: TestServer,
    readonly vault: VaultClient,
  ) {}

  async addItem({ refId, tier, quantity, daysAgo, typedCents }: Operands) {
    const purchase = {
      refId,
      tier,
      quantity,
      purchaseCents: typedCents,
      acquiredDay: this.today - daysAgo,
    };
    const { id } = await this.vault.addItem(
      refId,
      this.toRequestBody(purchase),
    );
    this.items.push({
      id,
      ...purchase,
      disposedDay: null,
      saleCents: null,
      isDeleted: false,
    });
  }

  async editItem({
    itemIndex,
    refId,
    tier,
    quantity,
    daysAgo,
    typedCents,
  }: Operands) {
    const item = this.pickItem(itemIndex, candidate => !candidate.isDeleted);
    if (item) {
      const acquiredDay = (item.disposedDay ?? this.today) - daysAgo;
      Object.assign(item, {
        refId,
        tier,
        quantity,
        acquiredDay,
        purchaseCents: typedCents,
      });
      await this.vault.updateItem(item.id, this.toRequestBody(item));
    }
  }

  async sellItem(operands: Operands) {
    const item = this.pickItem(
      operands.itemIndex,
      candidate => !candidate.isDeleted && candidate.disposedDay === null,
    );
    if (item) {
      const quantity = Math.min(operands.quantity, item.quantity);
      const disposedDay = Math.max(
        item.acquiredDay,
        this.today - operands.daysAgo,
      );
      const saleCents = operands.typedCents;
      const { id } = await this.vault.sellItem(item.id, {
        quantity,
        disposedAt: formatDay(disposedDay),
        salePriceEur: formatOptionalCents(saleCents),
      });
      this.items.push({ ...item, id, quantity, disposedDay, saleCents });
      item.quantity -= quantity;
    }
  }

  async undoSale({ itemIndex }: Operands) {
    const item = this.pickItem(
      itemIndex,
      candidate => !candidate.isDeleted && candidate.disposedDay !== null,
    );
    if (item) {
      const { id } = await this.vault.undoDisposal(item.id);
      Object.assign(item, { disposedDay: null, saleCents: null });
      if (id !== item.id) {
        this.pickItem(0, candidate => candidate.id === id)!.quantity +=
          item.quantity;
        item.quantity = 0;
      }
    }
  }

  async toggleDeletion({ itemIndex }: Operands) {
    const item = this.pickItem(itemIndex, () => true);
    if (item) {
      await (item.isDeleted
        ? this.vault.restoreItem(item.id)
        : this.vault.deleteItem(item.id));
      item.isDeleted = !item.isDeleted;
    }
  }

  /** Loads a price CSV that ends `daysAgo` days ago. It can be late, or correct earlier rows. */
  async loadPriceCsv({ refId, tier, daysAgo, priceCents }: Operands) {
    const trend: Record<string, string> = {};
    priceCents.forEach((cents, index) => {
      const day = this.today - daysAgo - index;
      if (cents !== null) {
        trend[formatDay(day)] = formatCents(cents);
        this.prices.push({ refId, tier, day, cents, source: 'csv' });
      }
    });
    await loadMarket(this.server, { prices: [{ refId, tier, trend }] });
  }

  async loadGuide({ daysAgo, priceCents }: Operands) {
    const day = this.today - daysAgo;
    if (
      this.prices.some(price => price.source === 'guide' && price.day === day)
    ) {
      return;
    }
    const rows = CARDS.flatMap(({ refId, productId }, index) => {
      const cents = priceCents[index];
      if (cents === null) {
        return [];
      }
      this.prices.push({ refId, tier: 'raw_NM', day, cents, source: 'guide' });
      return [{ idProduct: productId, trend: cents / 100 }];
    });
    await loadMarket(this.server, { guides: { [formatDay(day)]: rows } });
  }

  async advanceClock({ quantity: dayCount }: Operands) {
    this.today += dayCount;
    await this.server.setTime(`${formatDay(this.today)}T10:00:00Z`);
  }

  private pickItem(
    index: number,
    isEligible: (item: ReferenceItem) => boolean,
  ): ReferenceItem | undefined {
    const candidates = this.items.filter(
      item => item.quantity > 0 && isEligible(item),
    );
    return candidates[index % candidates.length];
  }

  private toRequestBody(
    item: Pick<
      ReferenceItem,
      'refId' | 'tier' | 'quantity' | 'purchaseCents' | 'acquiredDay'
    >,
  ) {
    return {
      refId: item.refId,
      quantity: item.quantity,
      purchasePriceEur: formatOptionalCents(item.purchaseCents),
      acquiredAt: formatDay(item.acquiredDay),
      ...GRADINGS[item.tier],
    };
  }
}
