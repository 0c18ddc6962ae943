import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListSuggestionsQuery } from '../../store/socialApi';
import CollectorGroup from './CollectorGroup';

interface SuggestedCollectorsProps {
  emptyState?: ReactNode;
}

const SuggestedCollectors: FC<SuggestedCollectorsProps> = ({ emptyState }) => {
  const { t } = useTranslation();
  const { data, isLoading } = useListSuggestionsQuery();
  if (!data?.items.length) {
    return isLoading ? null : emptyState;
  }
  return <CollectorGroup title={t('feed.suggested')} collectors={data.items} />;
};

export default SuggestedCollectors;
