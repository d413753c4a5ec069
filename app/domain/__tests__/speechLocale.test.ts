import { selectSpeechLocale } from 'app/domain/speechLocale';

const IOS_LOCALES = ['en-AU', 'en-GB', 'en-US', 'it-IT', 'ja-JP', 'zh-CN', 'zh-HK', 'zh-TW'];

test.each([
  ['en-GB', 'en-GB'],
  ['en-JP', 'en-US'],
  ['ja', 'ja-JP'],
  ['it-US', 'it-IT'],
  ['zh-Hant-HK', 'zh-HK'],
  ['zh-Hant-US', 'zh-TW'],
  ['zh-Hans-TW', 'zh-CN'],
  ['ko-KR', null],
])('the device language %s selects %s', (languageTag, expectedLocale) => {
  expect(selectSpeechLocale(languageTag, IOS_LOCALES)).toBe(expectedLocale);
});

test('Traditional Chinese matches the Android tag for Mandarin', () => {
  expect(selectSpeechLocale('zh-Hant-TW', ['cmn-Hans-CN', 'cmn-Hant-TW'])).toBe('cmn-Hant-TW');
});
