import 'intl-pluralrules';

import { createInstance, type i18n as Translator, type TFunction } from 'i18next';

import type { Language } from 'app/domain/language';

import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import ja from './locales/ja.json';
import ko from './locales/ko.json';
import pt from './locales/pt.json';
import zhHant from './locales/zh-Hant.json';

export type { Translator };
export type Translate = TFunction;

const RESOURCES: Record<Language, { translation: object }> = {
  en: { translation: en },
  ja: { translation: ja },
  es: { translation: es },
  de: { translation: de },
  fr: { translation: fr },
  pt: { translation: pt },
  ko: { translation: ko },
  'zh-Hant': { translation: zhHant },
};

export function createTranslator(language: Language): Translator {
  const translator = createInstance();
  // With bundled resources, init completes synchronously. React Native text needs no escaping.
  void translator.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    interpolation: { escapeValue: false },
  });
  return translator;
}
