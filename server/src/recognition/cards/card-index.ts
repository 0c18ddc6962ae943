import { crc32 } from 'node:zlib';
import {
  createRecordTable,
  createSharedArray,
  readRecord,
  type RecordTable,
  sortByKey,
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

/** Inverts `bucketsByValue`: each value, an index of that array, is listed in its buckets. */
function createPostings(
  bucketsByValue: number[][],
  bucketCount: number,
): Postings {
  // Typed arrays: flattening millions of numbers on the heap would set a load's peak memory.
  const allBuckets = new Int32Array(
    bucketsByValue.reduce((count, buckets) => count + buckets.length, 0),
  );
  const values = new Int32Array(allBuckets.length);
  let start = 0;
  bucketsByValue.forEach((buckets, value) => {
    allBuckets.set(buckets, start);
    values.fill(value, start, start + buckets.length);
    start += buckets.length;
  });
  const { offsets, positions } = sortByKey(allBuckets, bucketCount);
  const postings = createSharedArray(offsets.length + positions.length);
  postings.set(offsets.map(offset => offsets.length + offset));
  values.forEach((value, index) => {
    postings[offsets.length + positions[index]] = value;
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
  const termsByCard = cards.map(listTerms);
  const terms = [...new Set(termsByCard.flat())];
  const termIds = new Map(terms.map((term, index) => [term, index]));
  const trigramsByTerm = terms.map(listTrigrams);
  const termTrigramCounts = createSharedArray(terms.length);
  termTrigramCounts.set(trigramsByTerm.map(trigrams => trigrams.length));
  return {
    ...createRecordTable(cards),
    cardsByKey: createPostings(
      cards.map(card =>
        [card.marketKey, ...listArtworkKeys(card)].map(hashToBucket),
      ),
      HASH_BUCKET_COUNT,
    ),
    cardsByTerm: createPostings(
      termsByCard.map(cardTerms => cardTerms.map(term => termIds.get(term)!)),
      terms.length,
    ),
    termsByTrigram: createPostings(trigramsByTerm, HASH_BUCKET_COUNT),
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
