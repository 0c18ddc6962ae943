import type { FixtureMarket } from '../support/market-directory';
import { TEST_TODAY } from '../support/test-server';

const NAMES_BY_REF_ID = {
  'en:old1-4': 'Emberfox',
  'de:old1-4': 'Glutfuchs',
  'fr:old1-4': 'Brasénard',
  'en:old1-42': 'Tidecrab',
  'de:old1-42': 'Tidecrab',
  'fr:old1-42': 'Tidecrab',
  'en:old2-4': 'Emberfox',
  'en:old2-25': 'Zip',
  'en:old2-30': 'Ko-Koa',
  'en:old2-150': 'Zip',
  'en:nw03.5-150': 'Ziptwo',
  'en:nw03.5-025': 'Voltmole',
  'de:nw03.5-025': 'Voltmole',
  'en:nw03.5-199': 'Emberfox ex',
  'de:nw03.5-199': 'Glutfuchs-ex',
  'en:nw03.5-050': "Team Comet's Mossling",
  'es:nw03.5-050': 'Mossling del Team Comet',
  'en:nwp-NWX020': 'Mossling',
  'ja:old1-006': 'メガホムラギツネex',
};

const PRICES_BY_REF_ID = {
  'en:old1-4': 100,
  'en:old1-42': 900,
  'en:old2-4': 150,
  'en:old2-25': 80,
  'en:nw03.5-199': 300,
  'sealed:1': 200,
  'sealed:2': 1200,
};

export const SEARCH_MARKET: FixtureMarket = {
  sets: [
    {
      id: 'old1',
      language: 'ja',
      name: '第一弾',
      officialCount: 96,
      releaseDate: '1996-10-20',
    },
    ...['en', 'de', 'fr'].map(language => ({
      id: 'old1',
      language,
      name: language === 'de' ? 'Kernset' : 'Core Set',
      abbreviation: 'CS',
      officialCount: 102,
      releaseDate: '1999-01-09',
    })),
    {
      id: 'old2',
      name: 'Core Set 2',
      officialCount: 130,
      releaseDate: '2000-02-24',
    },
    {
      id: 'nw03.5',
      name: '777',
      abbreviation: 'ZIP',
      officialCount: 165,
      releaseDate: '2023-09-22',
      expansionId: 7,
    },
  ],
  cards: Object.entries(NAMES_BY_REF_ID).map(([refId, name]) => ({
    refId,
    name,
    hp: 60,
  })),
  sealed: [
    { productId: 1, name: '777 Booster Box', expansionId: 7 },
    { productId: 2, name: '777 Booster Box Case', expansionId: 7 },
    { productId: 3, name: '777 Elite Trainer Box', expansionId: 7 },
  ],
  prices: Object.entries(PRICES_BY_REF_ID).map(([refId, price]) => ({
    refId,
    trend: { [TEST_TODAY]: price },
  })),
};
