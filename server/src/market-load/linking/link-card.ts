import type { Card } from '../../catalog/card.entity';
import { getMarketKey } from '../../catalog/ref-id';
import type { Database } from '../../database/database';
import { acceptsCardProduct, sortDefaultFirst } from './finishes';

/** Why the catalog's product does not price a finish. */
export type LinkDoubt = 'name_mismatch' | 'other_expansion' | 'shared_product';

export interface FinishLink {
  finish: string;
  productId: number | null;
  tcgplayerId: number | null;
  isOperatorLink: boolean;
  rejection?: { productId: number; doubt: LinkDoubt };
}

type CardFields = Pick<
  Card,
  'marketKey' | 'language' | 'setId' | 'setName' | 'number' | 'name' | 'rarity'
> & {
  /** The names of its abilities and attacks. */
  moveNames: string[];
};

/** A card whose `links` the steps of linking update in place. */
export interface LinkCard extends CardFields {
  /** The set id with the prefix of the market key. */
  setKey: string;
  hasOnlyPlaceholders: boolean;
  /** The default finish is first. */
  links: FinishLink[];
}

type CardRow = CardFields &
  Pick<Card, 'variants' | 'cardmarketId' | 'tcgplayerId'>;

export function getSetKey(language: string, setId: string): string {
  return getMarketKey(`${language}:${setId}`);
}

export function rejectLink(link: FinishLink, doubt: LinkDoubt): void {
  if (link.productId !== null) {
    link.rejection = { productId: link.productId, doubt };
    link.productId = null;
  }
}

function createLinkCard(
  { variants, cardmarketId, tcgplayerId, ...fields }: CardRow,
  englishFinishes: ReadonlyMap<string | null, string>,
): LinkCard {
  const isTranslated = !['en', 'ja'].includes(fields.language);
  const finishes = variants.map(
    variant =>
      (isTranslated &&
        variant.variantId &&
        englishFinishes.get(variant.variantId)) ||
      variant.finish,
  );
  const links = sortDefaultFirst(finishes).map((finish): FinishLink => {
    const matches = variants.filter((_, index) => finishes[index] === finish);
    const isCardLevel = acceptsCardProduct(finish);
    return {
      finish,
      productId:
        matches.find(variant => variant.cardmarketId)?.cardmarketId ??
        (isCardLevel ? cardmarketId : null),
      tcgplayerId:
        matches[0]?.tcgplayerId ?? (isCardLevel ? tcgplayerId : null),
      isOperatorLink: false,
    };
  });
  return {
    setKey: getSetKey(fields.language, fields.setId),
    hasOnlyPlaceholders: variants.every(variant => variant.variantId === null),
    links,
    ...fields,
  };
}

/** Returns one card for each market key: the English printing, if there is one. */
export async function queryLinkCards(database: Database): Promise<LinkCard[]> {
  const rows = await database.query<CardRow>(
    `SELECT market_key AS "marketKey", language, set_id AS "setId", set_name AS "setName", number,
       name, rarity, variants, cardmarket_id AS "cardmarketId", tcgplayer_id AS "tcgplayerId",
       abilities || jsonb_path_query_array(attacks, '$[*].name') AS "moveNames"
     FROM cards
     WHERE ref_id IN (
       SELECT CASE WHEN bool_or(ref_id = market_key) THEN market_key ELSE min(ref_id) END
       FROM cards GROUP BY market_key)
     ORDER BY market_key`,
  );
  const englishFinishes = new Map(
    rows
      .filter(row => row.language === 'en')
      .flatMap(row => row.variants)
      .map(variant => [variant.variantId, variant.finish]),
  );
  return rows.map(row => createLinkCard(row, englishFinishes));
}
