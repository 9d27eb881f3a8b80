const NativePluralRules = Intl.PluralRules;
let CATALOGUES, createTranslator;

beforeAll(async () => {
  // As on Hermes.
  for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'])
    Reflect.deleteProperty(Intl, name);
  ({ CATALOGUES, createTranslator } = await import('./translator'));
});

const flatten = (node, path = '') =>
  typeof node === 'string'
    ? [[path.slice(1), node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, `${path}.${key}`));
const placeholders = (text) => (text.trim() ? (text.match(/{{.*?}}/g) ?? []).sort() : 'empty');

test.each(['en', 'pl', 'uk', 'de', 'es', 'fr', 'it', 'ro'])(
  '%s has every key, plural form and placeholder, and no others',
  (locale) => {
    const forms = new NativePluralRules(locale).resolvedOptions().pluralCategories;
    const expected = flatten(CATALOGUES.en)
      .filter(([key]) => !key.endsWith('_one'))
      .flatMap(([key, text]) =>
        (key.endsWith('_other') ? forms.map((form) => key.replace(/other$/, form)) : [key]).map((each) => [
          each,
          placeholders(text),
        ]),
      );
    expect(
      Object.fromEntries(flatten(CATALOGUES[locale]).map(([key, text]) => [key, placeholders(text)])),
    ).toEqual(Object.fromEntries(expected));
  },
);

test.each(['pl', 'uk', 'de', 'es', 'fr', 'it', 'ro'])('%s has no English sentence left', (locale) => {
  const english = new Set(flatten(CATALOGUES.en).map(([, text]) => text));
  const isSentence = (text) => /[a-z]{2,} [a-z]{2,}/.test(text.replace(/{{.*?}}/g, ''));
  expect(flatten(CATALOGUES[locale]).filter(([, text]) => english.has(text) && isSentence(text))).toEqual([]);
});

test.each([
  ['pl', [1, 2, 5, 14, 22], '1 miesiąc, 2 miesiące, 5 miesięcy, 14 miesięcy, 22 miesiące'],
  ['ro', [19, 20], '19 luni, 20 de luni'],
  ['uk', [21, 23, 25], '21 місяць, 23 місяці, 25 місяців'],
])('months are counted rightly in %s', (locale, counts, expected) => {
  const { t } = createTranslator(locale);
  expect(counts.map((count) => t('unit.months', { count })).join(', ')).toBe(expected);
});

test('a date is written in the language, and is the same date in any time zone', () => {
  expect(createTranslator('pl').formatDate('2025-11-01', 'full')).toBe('1 listopada 2025');
});

test.each(['$t(appName)', '{{count}}', '<b>$&</b>'])('the name %s stays as typed', (name) => {
  expect(createTranslator('en').t('child.deleteTitle', { name })).toBe(`Delete ${name}?`);
});
