import { CatalogService } from '../../src/catalog/catalog.service';
import { toCalendarDate } from '../../src/common/calendar';
import { formatEuros } from '../../src/common/money';
import { findTierActivity } from '../../src/prices/market-activity';
import { MarketOverviewService } from '../../src/prices/market-overview.service';
import { toPriceQuoteDto } from '../../src/prices/price-quote';
import { PriceService } from '../../src/prices/price.service';
import { getFallbackTiers, type Tier } from '../../src/prices/tier';
import { setUpTestServer, type TestServer } from './test-server';

interface ItemOptions {
  finish?: string | null;
  tier?: Tier;
}

const MARKET_TABLES =
  `card_sets cards sealed_products markets catalog_images exchange_rates
  price_guides guide_points guide_series price_points market_sales csv_series
  loaded_files listed_sales cardmarket_products pricecharting_products operator_links`.split(
    /\s+/,
  );

// Caches require that a revision is never reused.
const ADD_REVISIONS = `
  INSERT INTO catalog_revisions SELECT coalesce(max(revision), 0) + 1 FROM catalog_revisions;
  INSERT INTO price_revisions SELECT coalesce(max(revision), 0) + 1, 'epoch' FROM price_revisions`;

export async function clearMarket({ database }: TestServer) {
  await database.manager.query(
    [...MARKET_TABLES.map(name => `DELETE FROM ${name}`), ADD_REVISIONS].join(
      ';',
    ),
  );
}

function createTarget(refId: string, { finish, tier = 'raw_NM' }: ItemOptions) {
  return { refId, finish: finish ?? null, tiers: getFallbackTiers(tier) };
}

/** Starts a server whose market is empty before each test, with functions that read prices. */
export function setUpMarketServer() {
  const server = setUpTestServer();
  beforeEach(() => clearMarket(server));

  async function getQuote(refId: string, options: ItemOptions = {}) {
    const [quote] = await server.app
      .get(PriceService)
      .getQuotes([createTarget(refId, options)]);
    return quote && toPriceQuoteDto(quote);
  }

  async function getSeries(refId: string, options: ItemOptions = {}) {
    const [series] = await server.app
      .get(PriceService)
      .loadSeries([createTarget(refId, options)]);
    return series;
  }

  async function getActivity(
    refId: string,
    { finish, tier = 'raw_NM' }: ItemOptions = {},
  ) {
    const overview = await server.app
      .get(MarketOverviewService)
      .findOverview(refId, finish ?? null);
    return overview && findTierActivity(overview, tier);
  }

  return {
    server,
    getQuote,
    getSeries,
    getActivity,
    getEntry: (refId: string) =>
      server.app.get(CatalogService).findEntry(refId),

    async getValue(refId: string, options?: ItemOptions) {
      return (await getQuote(refId, options))?.valueEur ?? null;
    },

    /** Formats each step as `2026-08-22 10.00`, followed by ` new` if it is newly priced. */
    async listSteps(refId: string, options?: ItemOptions) {
      const series = await getSeries(refId, options);
      return (series?.days ?? []).map(
        (day, index) =>
          `${toCalendarDate(day)} ${formatEuros(series!.cents[index])}${series!.isNewlyPriced[index] ? ' new' : ''}`,
      );
    },
  };
}
