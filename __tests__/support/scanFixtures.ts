import type { Scan, ScannedCard, StackEntry } from '../../src/types/scan';

export function createCard({
  refId = 'en:tst-1',
  finish = 'normal',
  tier = 'raw_NM',
  valueEur = '10.00' as string | null,
  estimateReason = null as string | null,
} = {}) {
  const cardId = refId.split(':')[1];
  return {
    refId,
    finish,
    tier,
    entry: { refId, refType: 'card' },
    price: valueEur === null ? null : { valueEur, estimateReason },
    printings: ['en', 'de'].map(language => ({
      language,
      refId: `${language}:${cardId}`,
    })),
  } as ScannedCard;
}

export function createEntry(
  card: ScannedCard | null,
  candidates: ScannedCard[] = [],
) {
  return { card, candidates } as StackEntry;
}

export function createScan(fields: Partial<Scan> = {}): Scan {
  return {
    id: 'scan-1',
    status: 'matched',
    isOverLimit: false,
    candidates: [{ ...createCard(), confidence: 0.9 }],
    slab: null,
    remainingScans: 19,
    ...fields,
  };
}
