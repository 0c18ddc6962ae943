import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getUiLanguage } from '../i18n/createI18n';
import {
  useGetAccountQuery,
  useUpdateAccountMutation,
} from '../store/accountApi';
import { useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/rootReducer';

/** Keeps the language of the server's e-mail the same as the device's. */
export function useLanguageSync(): void {
  const language = getUiLanguage(useTranslation().i18n.language);
  const accountLanguage = useGetAccountQuery().data?.language;
  const isOnline = useAppSelector(selectIsOnline);
  const [updateAccount] = useUpdateAccountMutation();

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) {
      void updateAccount({ language });
    }
  }, [isOnline, accountLanguage, language, updateAccount]);
}
