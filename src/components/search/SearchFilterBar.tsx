import { type FC, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getUiLanguage } from '../../i18n/createI18n';
import {
  type SearchFilters,
  useGetSearchSetsQuery,
} from '../../store/catalogApi';
import { SPACING } from '../../theme';
import type { CardLanguage } from '../../types/catalog';
import type { Option } from '../forms/Option';
import SelectChip from '../forms/SelectChip';

const CARD_LANGUAGES = ['en', 'de', 'fr', 'it', 'es', 'pt', 'ja'] as const;
const PRODUCT_TYPES = ['booster_box', 'etb', 'pack', 'other'] as const;

/** Lists the sets that are printed in `language`, or all of them. */
function useSetOptions({ language, setKey }: SearchFilters): Option<string>[] {
  const { t, i18n } = useTranslation();
  const { data } = useGetSearchSetsQuery({
    preferredLanguage: getUiLanguage(i18n.language),
  });
  return useMemo(
    () =>
      (data?.sets ?? [])
        .filter(
          set =>
            !language ||
            set.key === setKey ||
            set.isJapanese === (language === 'ja'),
        )
        .map(set => ({
          value: set.key,
          label: set.name,
          detail: [
            set.code,
            set.releaseDate?.slice(0, 4),
            set.isJapanese && t('catalog.languages.ja'),
          ]
            .filter(Boolean)
            .join(' · '),
        })),
    [data, language, setKey, t],
  );
}

interface SearchFilterBarProps {
  filters: SearchFilters;
  hasTypeFilter: boolean;
  onChange(filters: SearchFilters): void;
}

const SearchFilterBar: FC<SearchFilterBarProps> = ({
  filters,
  hasTypeFilter,
  onChange,
}) => {
  const { t } = useTranslation();
  const setOptions = useSetOptions(filters);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <SelectChip
        label={t('search.set')}
        options={[{ value: null, label: t('search.allSets') }, ...setOptions]}
        value={filters.setKey ?? null}
        isHighlighted={Boolean(filters.setKey)}
        onChange={setKey =>
          onChange({ ...filters, setKey: setKey ?? undefined })
        }
      />
      <SelectChip<CardLanguage | null>
        label={t('catalog.language')}
        options={[
          { value: null, label: t('search.allLanguages') },
          ...CARD_LANGUAGES.map(value => ({
            value,
            label: t(`catalog.languages.${value}`),
          })),
        ]}
        value={filters.language ?? null}
        isHighlighted={Boolean(filters.language)}
        onChange={language =>
          onChange({ ...filters, language: language ?? undefined })
        }
      />
      {hasTypeFilter && (
        <SelectChip<NonNullable<SearchFilters['type']> | null>
          label={t('search.type')}
          options={[
            { value: null, label: t('search.allTypes') },
            { value: 'card', label: t('search.cards') },
            { value: 'sealed', label: t('search.sealedProducts') },
            ...PRODUCT_TYPES.map(value => ({
              value,
              label: t(`catalog.productTypes.${value}`),
            })),
          ]}
          value={filters.type ?? null}
          isHighlighted={Boolean(filters.type)}
          onChange={type => onChange({ ...filters, type: type ?? undefined })}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});

export default SearchFilterBar;
