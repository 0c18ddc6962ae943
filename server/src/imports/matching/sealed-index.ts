import { foldText } from '../../catalog/fold-text';
import type { SealedProduct } from '../../catalog/sealed-product.entity';
import type { CardQuery } from './card-query';
import { MultiMap } from './multi-map';

export interface SealedMatch {
  refIds: readonly string[];
  isCertain: boolean;
}

interface IndexedProduct extends Pick<SealedProduct, 'refId' | 'language'> {
  words: readonly string[];
}

const PRODUCT_WORD =
  /^(booster|box|tin|blister|collection|bundle|deck|case|pack|kit|chest|coin)$/;
const WORD_SYNONYMS: Array<[RegExp, string]> = [
  [
    /\b(etb|ttb|top trainer box|coffret dresseur delite)\b/,
    'elite trainer box',
  ],
  [/\b(booster display|display)( box)?\b/, 'booster box'],
  [/\bbooster pack\b/, 'booster'],
  [/\b(pokemon|tcg|and|sv\d*|swsh\d*)\b/g, ''],
];

function listWords(name: string): string[] {
  const text = WORD_SYNONYMS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldText(name),
  );
  return [...new Set(text.split(' ').filter(Boolean))];
}

export class SealedIndex {
  private readonly refIds = new Set<string>();
  private readonly productsByWord = new MultiMap<string, IndexedProduct>();

  constructor(products: readonly SealedProduct[]) {
    for (const { refId, name, language } of products) {
      const product = { refId, language, words: listWords(name) };
      this.refIds.add(refId);
      product.words.forEach(word =>
        this.productsByWord.addValue(word, product),
      );
    }
  }

  findById({ fields }: CardQuery): string | undefined {
    return [fields.cardId, `sealed:${fields.cardmarketId}`].find(refId =>
      this.refIds.has(refId),
    );
  }

  /** Tries the name with its set, as in "Elite Trainer Box" of "Obsidian Flames", then alone. */
  matchName({ fields, language }: CardQuery): SealedMatch {
    const nameWords = listWords(fields.name);
    if (nameWords.some(word => PRODUCT_WORD.test(word))) {
      for (const words of [
        listWords(`${fields.setName} ${fields.name}`),
        nameWords,
      ]) {
        const products = this.productsByWord
          .getValues(words[0])
          .filter(
            product =>
              words.every(word => product.words.includes(word)) &&
              (language !== 'ja' || product.language === 'ja'),
          )
          .sort((left, right) => left.words.length - right.words.length);
        const exactProducts = products.filter(
          product => product.words.length === words.length,
        );
        if (products.length > 0) {
          const isCertain = exactProducts.length === 1;
          return {
            refIds: (isCertain ? exactProducts : products).map(
              product => product.refId,
            ),
            isCertain,
          };
        }
      }
    }
    return { refIds: [], isCertain: false };
  }
}
