export const LANGUAGES = ['en', 'ja', 'es', 'de', 'fr', 'pt', 'ko', 'zh-Hant'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface ResolvedLocale {
  language: Language;
  /** The BCP 47 tag for dates and numbers. It keeps the user's region. */
  localeTag: string;
}

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function matchLanguage(languageTag: string): Language | undefined {
  const [primarySubtag, ...subtags] = languageTag.toLowerCase().split('-');
  if (primarySubtag !== 'zh') return LANGUAGES.find((language) => language === primarySubtag);
  const isTraditional =
    !subtags.includes('hans') &&
    subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
  return isTraditional ? 'zh-Hant' : undefined;
}

/** Returns the first supported entry of the user's preferred languageTags, or English. */
export function resolveLocale(languageTags: string[]): ResolvedLocale {
  for (const localeTag of languageTags) {
    const language = matchLanguage(localeTag);
    if (language) return { language, localeTag };
  }
  return { language: 'en', localeTag: 'en' };
}

/** The bundled serif has no Hangul, and its Han glyphs have Japanese forms. */
export function hasSerifGlyphs(language: Language): boolean {
  return language !== 'ko' && language !== 'zh-Hant';
}
