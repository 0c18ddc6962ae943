import { createI18n } from '../../src/i18n/createI18n';

function listPlaceholders(texts: object): object {
  return Object.fromEntries(
    Object.entries(texts).map(([key, value]) => [
      key,
      typeof value === 'string'
        ? [...new Set(value.match(/{{(?!count).+?}}/g))].sort()
        : listPlaceholders(value),
    ]),
  );
}

test.each(['de', 'fr', 'it', 'es'])(
  '%s has the keys and placeholders of English',
  language => {
    const i18n = createI18n([language]);

    expect(
      listPlaceholders(i18n.getResourceBundle(language, 'translation')),
    ).toEqual(listPlaceholders(i18n.getResourceBundle('en', 'translation')));
  },
);

test('no line can break at the space beside a French punctuation mark', () => {
  const texts = createI18n(['fr']).getResourceBundle('fr', 'translation');

  expect(JSON.stringify(texts).match(/\S+ [?!:;»%]|« \S+/g)).toBeNull();
});

test("a count has the digit grouping of the device's locale", () => {
  expect(createI18n(['de-DE']).t('vault.unpriced', { count: 1355 })).toBe(
    '1.355 noch ohne Preis',
  );
});

test('the first supported device language is used', () => {
  expect(createI18n(['nl-BE', 'fr-BE', 'de-DE']).t('common.back')).toBe(
    'Retour',
  );
});

test('a device with no supported language gets English', () => {
  expect(createI18n(['pl-PL']).t('common.back')).toBe('Back');
});
