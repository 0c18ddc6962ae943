import { createInstance, type i18n } from 'i18next';
import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import it from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// The type makes a key that is missing in any language a compile error.
const RESOURCES = {
  en: { translation: en },
  de: { translation: de },
  fr: { translation: fr },
  it: { translation: it },
  es: { translation: es },
} satisfies Record<string, { translation: typeof en }>;

// English with European dates, for a device with none of our languages.
const FALLBACK_LOCALE = 'en-IE';

export type UiLanguage = keyof typeof RESOURCES;

export function getUiLanguage(locale: string): UiLanguage {
  return locale.split('-')[0] as UiLanguage;
}

/** The instance's `language` keeps its region, which selects number and date formats. */
export function createI18n(deviceLocales: readonly string[]): i18n {
  const instance = createInstance();
  void instance.init({
    resources: RESOURCES,
    lng:
      deviceLocales.find(locale => getUiLanguage(locale) in RESOURCES) ??
      FALLBACK_LOCALE,
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
