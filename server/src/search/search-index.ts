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
export type ListMatches = Map<PostingList, number>;

type TermBucket = Map<string, PostingList[]>;

const FRAGMENT_LENGTH = 3;

/** Japanese terms share one bucket, because a token can match anywhere in them. */
function getInitial(term: string): string {
  return isJapaneseText(term) ? 'japanese' : term[0];
}

/** Lists the fragments of `term` with which a token that matches it literally can start. */
function listFragments(term: string): string[] {
  const startCount = isJapaneseText(term) ? term.length : 1;
  return Array.from({ length: startCount }, (_, start) =>
    term.slice(start, start + FRAGMENT_LENGTH),
  ).filter(fragment => fragment.length === FRAGMENT_LENGTH);
}

function getBucket(buckets: Map<string, TermBucket>, key: string): TermBucket {
  const bucket = buckets.get(key) ?? new Map();
  buckets.set(key, bucket);
  return bucket;
}

function scanBucket(
  bucket: TermBucket | undefined,
  matchTerm: TermMatcher,
  matches: ListMatches = new Map(),
): ListMatches {
  bucket?.forEach((lists, term) => {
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
  return matches;
}

/** An inverted index. Each distinct text is tokenized and stored once, however many cards have it. */
export class SearchIndex {
  readonly documents: SearchDocument[] = [];
  readonly listsByDocument: PostingList[][] = [];
  private readonly bucketsByInitial = new Map<string, TermBucket>();
  private readonly bucketsByFragment = new Map<string, TermBucket>();
  private readonly listsByField = new Map<
    SearchField,
    Map<string, PostingList>
  >();

  addDocument(document: SearchDocument, values: FieldValue[]): void {
    const documentIndex = this.documents.push(document) - 1;
    const lists = new Set<PostingList>();
    for (const { field, text, language } of values) {
      if (text) {
        lists.add(this.getPostingList(field, text, language));
      }
    }
    lists.forEach(list => list.documentIndexes.push(documentIndex));
    this.listsByDocument.push([...lists]);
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

  /** Applies `matchTerm` to the terms that `token` can match with no typo. */
  findMatches(token: string, matchTerm: TermMatcher): ListMatches {
    if (token.length < FRAGMENT_LENGTH) {
      return this.findMatchesWithInitial(token, matchTerm);
    }
    const fragment = token.slice(0, FRAGMENT_LENGTH);
    return scanBucket(this.bucketsByFragment.get(fragment), matchTerm);
  }

  /** Applies `matchTerm` to the terms that have the first character of `token`. */
  findMatchesWithInitial(token: string, matchTerm: TermMatcher): ListMatches {
    return scanBucket(this.bucketsByInitial.get(getInitial(token)), matchTerm);
  }

  findMatchesInAllTerms(matchTerm: TermMatcher): ListMatches {
    const matches: ListMatches = new Map();
    this.bucketsByInitial.forEach(bucket =>
      scanBucket(bucket, matchTerm, matches),
    );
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
    terms.forEach(term => this.getTermLists(term).push(list));
    return list;
  }

  private getTermLists(term: string): PostingList[] {
    const bucket = getBucket(this.bucketsByInitial, getInitial(term));
    let lists = bucket.get(term);
    if (!lists) {
      lists = [];
      bucket.set(term, lists);
      for (const fragment of listFragments(term)) {
        getBucket(this.bucketsByFragment, fragment).set(term, lists);
      }
    }
    return lists;
  }
}
