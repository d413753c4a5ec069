import { resolveLocale } from 'app/domain/language';

test.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-Hans-HK', 'ja-JP'], 'ja'],
  [['zh-CN'], 'en'],
  [['pt-PT', 'en-US'], 'pt'],
  [['sv-SE', 'de-AT', 'en-US'], 'de'],
  [[], 'en'],
])('the preferences %j select %s', (languageTags, expectedLanguage) => {
  expect(resolveLocale(languageTags).language).toBe(expectedLanguage);
});

test('localeTag keeps the region of the selected preference', () => {
  expect(resolveLocale(['sv-SE', 'de-AT']).localeTag).toBe('de-AT');
});
