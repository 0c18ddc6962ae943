import { skipToken } from '@reduxjs/toolkit/query';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import SearchField from '../../components/forms/SearchField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import EmptyState from '../../components/states/EmptyState';
import QueryView from '../../components/states/QueryView';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchCollectorsQuery } from '../../store/socialApi';
import CollectorGroup from './CollectorGroup';
import SuggestedCollectors from './SuggestedCollectors';

const SEARCH_DELAY_MS = 200;
const MAX_SEARCH_LENGTH = 100;

const FindCollectorsScreen: FC = () => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const searchQuery = useSearchCollectorsQuery(searchText || skipToken);
  const emptyState = (
    <EmptyState
      icon="account-search-outline"
      title={t(searchText ? 'feed.find.noMatches' : 'feed.find.prompt')}
      message={t('feed.find.hint')}
    />
  );

  return (
    <Screen title={t('feed.find.title')}>
      <ScrollContent>
        <SearchField
          placeholder={t('feed.find.placeholder')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
        />
        {searchText ? (
          <QueryView query={searchQuery} keepsPreviousData>
            {({ items }) =>
              items.length > 0 ? (
                <CollectorGroup collectors={items} />
              ) : (
                emptyState
              )
            }
          </QueryView>
        ) : (
          <SuggestedCollectors emptyState={emptyState} />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default FindCollectorsScreen;
