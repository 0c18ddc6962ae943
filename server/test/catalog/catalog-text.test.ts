import { formatPrintedNumber } from '../../src/catalog/catalog-entry';
import { foldText } from '../../src/catalog/fold-text';
import { getMarketKey } from '../../src/catalog/ref-id';

test.each([
  ['Flabébé', 'flabebe'],
  ['Farfetch’d', 'farfetchd'],
  ['Nidoran♀', 'nidoran f'],
  ['  Großes   Ho-Oh ', 'grosses ho oh'],
  ['ﾘｻﾞｰﾄﾞﾝｅｘ', 'リザードンex'],
])('foldText turns %s into %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  ['4', 'base1', 102, '4/102'],
  ['005', 'sv04.5', 91, '005/091'],
  ['TG05', 'swsh9tg', 30, 'TG05/TG30'],
  ['SH2', 'dp7', 100, 'SH2'],
  ['085', 'svp', 225, '085'],
  ['7', 'base1', null, '7'],
])(
  'number %s of set %s with count %s is printed as %s',
  (number, setId, officialCount, expected) => {
    expect(formatPrintedNumber(number, setId, officialCount)).toBe(expected);
  },
);

test.each([
  ['de:sv03.5-025', 'en:sv03.5-025'],
  ['ja:SV2a-168', 'ja:SV2a-168'],
  ['sealed:900', 'sealed:900'],
])('the market key of %s is %s', (refId, expected) => {
  expect(getMarketKey(refId)).toBe(expected);
});
