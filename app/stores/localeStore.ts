import { createStore, type StoreApi } from 'zustand/vanilla';

import { resolveLocale, type ResolvedLocale } from 'app/domain/language';
import { createFormatters, type Formatters } from 'app/i18n/formatters';
import { createTranslator, type Translator } from 'app/i18n/translator';
import type { LocalePreferences } from 'app/services/localization';
import type { Services } from 'app/services/services';

export interface LocaleState extends LocalePreferences, ResolvedLocale {
  translator: Translator;
  formatters: Formatters;
}

/** Follows the system's language, clock format and zone, which can change in the background. */
export function createLocaleStore({ localization, lifecycle }: Services): StoreApi<LocaleState> {
  let preferences = localization.getPreferences();
  const translator = createTranslator(resolveLocale(preferences.languageTags).language);

  function createState(): LocaleState {
    const locale = resolveLocale(preferences.languageTags);
    const t = translator.getFixedT(locale.language);
    const formatters = createFormatters(locale, preferences.is24HourClock, t);
    return { ...preferences, ...locale, translator, formatters };
  }

  const store = createStore(createState);
  lifecycle.subscribe((isForeground) => {
    if (!isForeground) return;
    const previousJson = JSON.stringify(preferences);
    preferences = localization.getPreferences();
    if (JSON.stringify(preferences) === previousJson) return;
    store.setState(createState());
    void translator.changeLanguage(store.getState().language);
  });
  return store;
}
