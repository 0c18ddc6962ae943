import { useTranslation } from 'react-i18next';
import { Formatter } from '../i18n/Formatter';

// Intl formats are slow to construct, and every list row needs them.
const formattersByLocale = new Map<string, Formatter>();

export function useFormatter(): Formatter {
  const locale = useTranslation().i18n.language;
  const formatter = formattersByLocale.get(locale) ?? new Formatter(locale);
  formattersByLocale.set(locale, formatter);
  return formatter;
}
