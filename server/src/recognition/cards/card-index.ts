import { crc32 } from 'node:zlib';
import {
  createRecordTable,
  createSharedArray,
  readRecord,
  type RecordTable,
} from '../shared-arrays';
import type { IndexedCard } from './indexed-card';
import { listArtworkKeys, mayShareArtwork } from './shared-artwork';

/**
 * Lists of integers by bucket, in one array. It starts with one offset per bucket and a final
 * one; bucket `b` holds the values from `postings[b]` to `postings[b + 1]`.
 */
type Postings = Int32Array;

/** Every IndexedCard as a record, with lookup tables. A term is any text printed on a card. */
export type CardIndex = RecordTable & {
  cardsByKey: Postings;
  cardsByTerm: Postings;
  termsByTrigram: Postings;
  termTrigramCounts: Int32Array;
};

const HASH_BUCKET_COUNT = 2 ** 18;

function hashToBucket(text: string): number {
  return crc32(text) % HASH_BUCKET_COUNT;
}

/**
 * Lists the index of each of `items` in its buckets. `listBuckets` runs twice for each item, since
 * keeping its results would set a load's peak memory.
 */
function createPostings<Item>(
  items: readonly Item[],
  listBuckets: (item: Item) => number[],
  bucketCount: number,
): Postings {
  const offsets = new Int32Array(bucketCount + 1);
  offsets[0] = offsets.length;
  for (const item of items) {
    for (const bucket of listBuckets(item)) {
      offsets[bucket + 1]++;
    }
  }
  for (let bucket = 0; bucket < bucketCount; bucket++) {
    offsets[bucket + 1] += offsets[bucket];
  }
  const postings = createSharedArray(offsets[bucketCount]);
  postings.set(offsets);
  items.forEach((item, index) => {
    for (const bucket of listBuckets(item)) {
      postings[offsets[bucket]++] = index;
    }
  });
  return postings;
}

export function readPostings(postings: Postings, bucket: number): Int32Array {
  return postings.subarray(postings[bucket], postings[bucket + 1]);
}

/** Returns the hash buckets of the distinct three-character substrings of `text`. */
export function listTrigrams(text: string): number[] {
  const trigrams = new Set<number>();
  for (let start = 0; start + 3 <= text.length; start++) {
    trigrams.add(hashToBucket(text.slice(start, start + 3)));
  }
  return [...trigrams];
}

function listTerms(card: IndexedCard): string[] {
  const terms = new Set([
    ...card.printings.flatMap(printing => printing.phrases),
    ...card.printedNumbers,
    card.illustrator,
    card.setCode,
    card.setCode && card.printedNumbers[0].split('/')[0],
  ]);
  return [...terms].filter(term => term !== null);
}

export function buildCardIndex(cards: IndexedCard[]): CardIndex {
  const termIds = new Map<string, number>();
  for (const card of cards) {
    for (const term of listTerms(card)) {
      termIds.set(term, termIds.get(term) ?? termIds.size);
    }
  }
  const termsByTrigram = createPostings(
    [...termIds.keys()],
    listTrigrams,
    HASH_BUCKET_COUNT,
  );
  const termTrigramCounts = createSharedArray(termIds.size);
  for (const termId of termsByTrigram.subarray(termsByTrigram[0])) {
    termTrigramCounts[termId]++;
  }
  return {
    ...createRecordTable(cards),
    cardsByKey: createPostings(
      cards,
      card => [card.marketKey, ...listArtworkKeys(card)].map(hashToBucket),
      HASH_BUCKET_COUNT,
    ),
    cardsByTerm: createPostings(
      cards,
      card => listTerms(card).map(term => termIds.get(term)!),
      termIds.size,
    ),
    termsByTrigram,
    termTrigramCounts,
  };
}

/** The result may include unrelated cards whose keys share a hash bucket. */
function lookUpKeys(index: CardIndex, keys: string[]): IndexedCard[] {
  const cardIndexes = keys.flatMap(key => [
    ...readPostings(index.cardsByKey, hashToBucket(key)),
  ]);
  return [...new Set(cardIndexes)].map(cardIndex =>
    readRecord<IndexedCard>(index, cardIndex),
  );
}

export function findCard(
  index: CardIndex,
  marketKey: string,
): IndexedCard | undefined {
  return lookUpKeys(index, [marketKey]).find(
    card => card.marketKey === marketKey,
  );
}

/** Lists the other cards that may have the artwork of `card`. */
export function listRelatedCards(
  index: CardIndex,
  card: IndexedCard,
): IndexedCard[] {
  return lookUpKeys(index, listArtworkKeys(card)).filter(
    other => other.marketKey !== card.marketKey && mayShareArtwork(card, other),
  );
}
