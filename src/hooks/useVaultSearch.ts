import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 200;
const MAX_QUERY_LENGTH = 100;

interface VaultSearch {
  /** The `q` of a list query. Undefined for blank text, so that the default list's cache is used. */
  query: string | undefined;
  fieldProps: {
    placeholder: string;
    maxLength: number;
    value: string;
    onChangeText(text: string): void;
  };
}

export function useVaultSearch(): VaultSearch {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const debouncedText = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  return {
    query: (text && debouncedText) || undefined,
    fieldProps: {
      placeholder: t('vault.list.search'),
      maxLength: MAX_QUERY_LENGTH,
      value: text,
      onChangeText: setText,
    },
  };
}
