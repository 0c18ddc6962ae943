import { z } from 'zod';
import { CardSet } from '../../catalog/card-set.entity';
import { Card, type CardVariant } from '../../catalog/card.entity';
import type { CardLanguage } from '../../catalog/catalog-entry.dto';
import { getMarketKey } from '../../catalog/ref-id';
import { dateInputSchema } from '../../common/schemas';
import { upsertRows } from '../../database/staged-rows';
import {
  optionalIdSchema,
  readJsonRecords,
  textSchema,
} from '../files/json-records';
import { getFinishKey } from '../linking/finishes';
import type { FileContext } from '../load-context';

const PLACEHOLDER_VARIANT_ID = 'generated';

const nameSchema = textSchema.min(1);
const labelSchema = z.union([textSchema, z.number()]).transform(String);
const thirdPartySchema = z
  .object({ cardmarket: optionalIdSchema, tcgplayer: optionalIdSchema })
  .nullish();
const cardCountSchema = z
  .object({ official: optionalIdSchema, total: optionalIdSchema })
  .nullish();

const cardSchema = z.object({
  id: nameSchema,
  localId: labelSchema,
  name: nameSchema,
  set: z.object({
    id: nameSchema,
    name: textSchema.nullish(),
    cardCount: cardCountSchema,
  }),
  rarity: textSchema.nullish(),
  category: textSchema.nullish(),
  illustrator: textSchema.nullish(),
  hp: z.int32().nullish(),
  regulationMark: textSchema.nullish(),
  dexId: z.array(z.number()).nullish(),
  attacks: z
    .array(
      z.object({ name: textSchema.nullish(), damage: labelSchema.nullish() }),
    )
    .nullish(),
  abilities: z.array(z.object({ name: textSchema.nullish() })).nullish(),
  thirdParty: thirdPartySchema,
  variants: z.record(z.string(), z.unknown()).nullish(),
  variants_detailed: z
    .array(
      z.object({
        type: nameSchema,
        subtype: textSchema.nullish(),
        foil: textSchema.nullish(),
        stamp: z.array(textSchema).nullish(),
        size: textSchema.nullish(),
        variantId: textSchema.nullish(),
        thirdParty: thirdPartySchema,
      }),
    )
    .nullish(),
});
type CardRecord = z.infer<typeof cardSchema>;

const setSchema = z.object({
  id: nameSchema,
  name: nameSchema,
  serie: z.object({ name: textSchema.nullish() }).nullish(),
  abbreviation: z
    .object({ official: textSchema.nullish(), localized: textSchema.nullish() })
    .nullish(),
  tcgOnline: textSchema.nullish(),
  cardCount: cardCountSchema,
  releaseDate: dateInputSchema.nullish(),
  thirdParty: thirdPartySchema,
});

function listVariants(record: CardRecord): CardVariant[] {
  if (!record.variants_detailed?.length) {
    return ['normal', 'holo', 'reverse']
      .filter(finish => record.variants?.[finish])
      .map(finish => ({
        finish,
        variantId: null,
        cardmarketId: null,
        tcgplayerId: null,
      }));
  }
  return record.variants_detailed.map(variant => {
    const finish = getFinishKey(variant);
    return {
      finish,
      variantId:
        variant.variantId === PLACEHOLDER_VARIANT_ID
          ? null
          : (variant.variantId ?? finish),
      cardmarketId: variant.thirdParty?.cardmarket ?? null,
      tcgplayerId: variant.thirdParty?.tcgplayer ?? null,
    };
  });
}

function toCard(record: CardRecord, language: CardLanguage): Card {
  const refId = `${language}:${record.id}`;
  return {
    refId,
    marketKey: getMarketKey(refId),
    language,
    setId: record.set.id,
    setName: record.set.name ?? record.set.id,
    setOfficialCount: record.set.cardCount?.official ?? null,
    number: record.localId,
    name: record.name,
    rarity: record.rarity ?? null,
    category: record.category ?? null,
    illustrator: record.illustrator ?? null,
    hp: record.hp ?? null,
    regulationMark: record.regulationMark ?? null,
    dexIds: record.dexId ?? [],
    attacks: (record.attacks ?? []).flatMap(({ name, damage }) =>
      name ? [{ name, damage: damage ?? null }] : [],
    ),
    abilities: (record.abilities ?? []).flatMap(({ name }) => name || []),
    variants: listVariants(record),
    cardmarketId: record.thirdParty?.cardmarket ?? null,
    tcgplayerId: record.thirdParty?.tcgplayer ?? null,
  };
}

function toCardSet(
  record: z.infer<typeof setSchema>,
  language: CardLanguage,
): CardSet {
  const abbreviation = record.abbreviation?.official || null;
  const codes = new Set([record.abbreviation?.localized, record.tcgOnline]);
  return {
    language,
    id: record.id,
    name: record.name,
    seriesName: record.serie?.name ?? null,
    abbreviation,
    alternateCodes: [...codes].flatMap(code =>
      code && code !== abbreviation ? [code] : [],
    ),
    officialCount: record.cardCount?.official ?? null,
    totalCount: record.cardCount?.total ?? null,
    releaseDate: record.releaseDate ?? null,
    cardmarketExpansionId: record.thirdParty?.cardmarket ?? null,
  };
}

export async function loadCards(
  text: string,
  context: FileContext,
  language: CardLanguage,
): Promise<void> {
  const { database, report, changes } = context;
  const schema = cardSchema.transform(record => toCard(record, language));
  report.changedRowCount = await upsertRows(
    database,
    Card,
    readJsonRecords(text, schema, report),
  );
  changes.hasCatalogChanged ||= report.changedRowCount > 0;
}

export async function loadSets(
  text: string,
  context: FileContext,
  language: CardLanguage,
): Promise<void> {
  const { database, report, changes } = context;
  const schema = setSchema.transform(record => toCardSet(record, language));
  report.changedRowCount = await upsertRows(
    database,
    CardSet,
    readJsonRecords(text, schema, report),
  );
  changes.hasCatalogChanged ||= report.changedRowCount > 0;
}
