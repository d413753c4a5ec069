import { LANGUAGES } from 'app/domain/language';
import { createTranslator } from 'app/i18n/translator';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const translator = createTranslator('en');

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function loadStrings(language) {
  return new Map(flattenEntries(translator.getResourceBundle(language, 'translation')));
}

/** A singular form may spell out the count. */
function listPlaceholders(key, text) {
  const placeholders = [...new Set(text.match(/{{[^}]*}}/g))].sort();
  return key.endsWith('_one')
    ? placeholders.filter((placeholder) => placeholder !== '{{count}}')
    : placeholders;
}

const englishStrings = loadStrings('en');

describe.each(LANGUAGES)('%s', (language) => {
  const strings = loadStrings(language);

  test('has every key, in each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishStrings.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect([...strings.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the placeholders of the English text', () => {
    const mismatchedEntries = [...strings].filter(([key, text]) => {
      const englishText = englishStrings.get(key.replace(PLURAL_SUFFIX, '_other'));
      return listPlaceholders(key, text).join() !== listPlaceholders(key, englishText).join();
    });

    expect(mismatchedEntries).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has no sentence in English',
  (language) => {
    const untranslatedEntries = [...loadStrings(language)].filter(
      ([key, text]) => text === englishStrings.get(key) && /[a-z]+ [a-z]+ [a-z]+/i.test(text),
    );

    expect(untranslatedEntries).toEqual([]);
  },
);
