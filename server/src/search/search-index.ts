import type { CardLanguage, ProductType } from '../catalog/catalog-entry.dto';
import type { SearchField } from './search-fields';
import { MATCH_QUALITY, type TermMatcher } from './term-matching';
import { isJapaneseText, tokenizeText } from './tokenizer';

/** One search result: a card with all its western printings, a Japanese card or a sealed product. */
export interface SearchDocument {
  marketKey: string;
  setKey: string | null;
  /** Null for a card. */
  productType: ProductType | null;
  /** The languages that the catalog states. */
  languages: readonly CardLanguage[];
  /** The languages in which it can be owned, derived printings included. */
  filterLanguages: readonly CardLanguage[];
}

export interface FieldValue {
  field: SearchField;
  text: string | null | undefined;
  /** Set where the text belongs to the printing in one language. */
  language?: CardLanguage;
}

/** The documents that have one text in one field and language. */
export interface PostingList {
  field: SearchField;
  language?: CardLanguage;
  /** The field's weight plus one term's share of its coverage weight. */
  exactMatchScore: number;
  /** Strictly ascending. */
  documentIndexes: number[];
}

/** The match quality of each posting list that one token matches. */
export type TokenMatches = Map<PostingList, number>;

type TermBucket = Map<string, PostingList[]>;

/** Japanese terms share one bucket, because a token can match anywhere in them. */
function getBucketKey(term: string): string {
  return isJapaneseText(term) ? 'japanese' : term[0];
}

function scanBucket(
  bucket: TermBucket,
  matchTerm: TermMatcher,
  matches: TokenMatches,
): void {
  bucket.forEach((lists, term) => {
    const quality = matchTerm(term);
    if (quality === MATCH_QUALITY.none) {
      return;
    }
    for (const list of lists) {
      if (quality === MATCH_QUALITY.exact || !list.field.requiresExactMatch) {
        matches.set(list, Math.max(quality, matches.get(list) ?? 0));
      }
    }
  });
}

/** An inverted index. Each distinct text is tokenized and stored once, however many cards have it. */
export class SearchIndex {
  readonly documents: SearchDocument[] = [];
  private readonly termBuckets = new Map<string, TermBucket>();
  private readonly listsByField = new Map<
    SearchField,
    Map<string, PostingList>
  >();

  addDocument(document: SearchDocument, values: FieldValue[]): void {
    const documentIndex = this.documents.push(document) - 1;
    for (const { field, text, language } of values) {
      if (text) {
        const { documentIndexes } = this.getPostingList(field, text, language);
        if (documentIndexes.at(-1) !== documentIndex) {
          documentIndexes.push(documentIndex);
        }
      }
    }
  }

  /** Call this after the last `addDocument`. Copying an array drops its spare capacity. */
  releaseBuildMemory(): void {
    for (const lists of this.listsByField.values()) {
      for (const list of lists.values()) {
        list.documentIndexes = list.documentIndexes.slice();
      }
    }
    this.listsByField.clear();
  }

  /** Applies `matchTerm` to the terms that have the first character of `token`. */
  findMatches(token: string, matchTerm: TermMatcher): TokenMatches {
    const matches: TokenMatches = new Map();
    const bucket = this.termBuckets.get(getBucketKey(token));
    if (bucket) {
      scanBucket(bucket, matchTerm, matches);
    }
    return matches;
  }

  findMatchesInAllTerms(matchTerm: TermMatcher): TokenMatches {
    const matches: TokenMatches = new Map();
    this.termBuckets.forEach(bucket => scanBucket(bucket, matchTerm, matches));
    return matches;
  }

  private getPostingList(
    field: SearchField,
    text: string,
    language?: CardLanguage,
  ): PostingList {
    let lists = this.listsByField.get(field);
    if (!lists) {
      lists = new Map();
      this.listsByField.set(field, lists);
    }
    const key = language ? `${language}:${text}` : text;
    let list = lists.get(key);
    if (!list) {
      list = this.createPostingList(field, text, language);
      lists.set(key, list);
    }
    return list;
  }

  private createPostingList(
    field: SearchField,
    text: string,
    language?: CardLanguage,
  ): PostingList {
    const { getTerms = tokenizeText, weight, coverageWeight = 0 } = field;
    const terms = new Set(getTerms(text));
    const list: PostingList = {
      field,
      language,
      exactMatchScore: weight + Math.floor(coverageWeight / terms.size),
      documentIndexes: [],
    };
    for (const term of terms) {
      const bucketKey = getBucketKey(term);
      const bucket: TermBucket = this.termBuckets.get(bucketKey) ?? new Map();
      const termLists = bucket.get(term) ?? [];
      termLists.push(list);
      bucket.set(term, termLists);
      this.termBuckets.set(bucketKey, bucket);
    }
    return list;
  }
}
