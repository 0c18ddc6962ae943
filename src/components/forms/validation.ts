import type { TFunction } from 'i18next';

/** An entry of FIELD_RULES, which is generated from the server's request schemas. */
export interface TextRule {
  minLength?: number;
  maxLength?: number;
  pattern?: string;
}

export interface RangeRule {
  minimum: number;
  maximum: number;
}

/** Returns the message for the first constraint that `text` breaks. */
export function validateText(
  t: TFunction,
  text: string,
  { minLength, maxLength, pattern }: TextRule,
  patternMessage?: string,
): string | undefined {
  if (minLength && text.length < minLength) {
    return text
      ? t('common.validation.minLength', { limit: minLength })
      : t('common.validation.required');
  }
  if (maxLength && text.length > maxLength) {
    return t('common.validation.maxLength', { limit: maxLength });
  }
  if (pattern && !new RegExp(pattern).test(text)) {
    return patternMessage ?? t('common.validation.pattern');
  }
  return undefined;
}

export function validateInteger(
  t: TFunction,
  text: string,
  { minimum, maximum }: RangeRule,
): string | undefined {
  const isValid =
    /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum;
  return isValid
    ? undefined
    : t('common.validation.range', { minimum, maximum });
}
