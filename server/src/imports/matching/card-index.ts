import type { Market } from '../../catalog/market.entity';
import { splitRefId } from '../../catalog/ref-id';
import {
  type CatalogSnapshot,
  getSetKey,
  type SnapshotCard,
} from '../../catalog/catalog-snapshot';
import { SpeciesNames } from '../../search/species-names';
import { createTimeSlicer } from '../time-slicer';
import { toCardNameKey, toNumberKey } from './card-text';
import { MultiMap } from './multi-map';

/** One card in all the languages that share its market. */
export interface IndexedCard {
  marketKey: string;
  setKey: string;
  isJapanese: boolean;
  numberKey: string;
  printings: readonly SnapshotCard[];
  /** The name of each printing, in the same order. */
  nameKeys: readonly string[];
  markets: readonly Market[];
}

export class CardIndex {
  readonly byId = new MultiMap<string, IndexedCard>();
  readonly byCardmarketId = new MultiMap<number, IndexedCard>();
  readonly byTcgplayerId = new MultiMap<number, IndexedCard>();
  readonly byName = new MultiMap<string, IndexedCard>();
  /** Keyed by `<set key> <number>`, and by `<number>/<set size>`. */
  readonly byNumber = new MultiMap<string, IndexedCard>();
  readonly speciesNames = new SpeciesNames();

  static async fromSnapshot({
    cardsByMarketKey,
    marketsByKey,
  }: CatalogSnapshot): Promise<CardIndex> {
    const index = new CardIndex();
    const yieldIfDue = createTimeSlicer();
    // Most names occur many times, so each is folded and stored once.
    const keysByName = new Map<string, string>();
    const getNameKey = ({ name }: SnapshotCard): string => {
      const key = keysByName.get(name) ?? toCardNameKey(name);
      keysByName.set(name, key);
      return key;
    };
    for (const [marketKey, printings] of cardsByMarketKey) {
      const [{ language, setId, number }] = printings;
      index.addCard({
        marketKey,
        setKey: getSetKey(language, setId),
        isJapanese: language === 'ja',
        numberKey: toNumberKey(number),
        printings,
        nameKeys: printings.map(getNameKey),
        markets: marketsByKey.get(marketKey) ?? [],
      });
      await yieldIfDue();
    }
    return index;
  }

  private addCard(card: IndexedCard): void {
    this.byId.addValue(splitRefId(card.marketKey).id, card);
    this.byNumber.addValue(`${card.setKey} ${card.numberKey}`, card);
    this.byNumber.addValue(
      `${card.numberKey}/${card.printings[0].setOfficialCount}`,
      card,
    );
    card.nameKeys.forEach(nameKey => this.byName.addValue(nameKey, card));
    card.printings.forEach(printing => this.speciesNames.addCard(printing));
    for (const { cardmarketId, tcgplayerId } of card.markets) {
      if (cardmarketId) {
        this.byCardmarketId.addValue(cardmarketId, card);
      }
      if (tcgplayerId) {
        this.byTcgplayerId.addValue(tcgplayerId, card);
      }
    }
  }
}
