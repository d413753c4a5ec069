import { resolveLocale } from './language';

/** The region whose model is preferred when the user's own region has none. */
const DEFAULT_REGIONS: Record<string, string> = {
  de: 'DE',
  en: 'US',
  es: 'ES',
  fr: 'FR',
  pt: 'BR',
  'zh-Hant': 'TW',
};

/** Android names Mandarin 'cmn', and iOS gives Chinese locales no script subtag. */
function parseLanguageTag(languageTag: string): { language: string; region: string | undefined } {
  const [language = '', ...subtags] = languageTag.split(/[-_]/);
  const region = subtags.find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag));
  if (language !== 'zh' && language !== 'cmn') return { language, region };
  const isTraditional = resolveLocale([['zh', ...subtags].join('-')]).language === 'zh-Hant';
  return { language: isTraditional ? 'zh-Hant' : 'zh-Hans', region };
}

/** Returns the entry of recognizerLocales that best matches languageTag, never another language. */
export function selectSpeechLocale(
  languageTag: string,
  recognizerLocales: string[],
): string | null {
  const { language, region } = parseLanguageTag(languageTag);
  const locales = recognizerLocales.filter((tag) => parseLanguageTag(tag).language === language);
  return (
    locales.find((tag) => parseLanguageTag(tag).region === region) ??
    locales.find((tag) => parseLanguageTag(tag).region === DEFAULT_REGIONS[language]) ??
    locales[0] ??
    null
  );
}
