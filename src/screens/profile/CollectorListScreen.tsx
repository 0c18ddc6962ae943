import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import ListCell from '../../components/ListCell';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import CollectorRow from '../../components/social/CollectorRow';
import FollowButton from '../../components/social/FollowButton';
import EmptyState from '../../components/states/EmptyState';
import StaleDataBanner from '../../components/states/StaleDataBanner';
import { useListCollectorsInfiniteQuery } from '../../store/socialApi';
import type { StackScreenProps } from '../../types/routes';
import FollowerActions from './FollowerActions';

const CollectorListScreen: FC<StackScreenProps<'CollectorList'>> = ({
  route,
}) => {
  const { t } = useTranslation();
  const { listName } = route.params;
  const listQuery = useListCollectorsInfiniteQuery(listName);
  const isRequestList = listName === 'follow-requests';

  return (
    <Screen title={t(`profile.lists.${listName}.title`)}>
      <StaleDataBanner queries={[listQuery]} />
      <PagedList
        query={listQuery}
        getKey={collector => collector.handle}
        renderItem={(collector, position) => (
          <ListCell {...position}>
            <CollectorRow collector={collector}>
              {isRequestList || listName === 'followers' ? (
                <FollowerActions
                  handle={collector.handle}
                  isRequest={isRequestList}
                />
              ) : (
                <FollowButton collector={collector} />
              )}
            </CollectorRow>
          </ListCell>
        )}
        emptyState={
          <EmptyState
            icon="account-multiple-outline"
            title={t('profile.lists.empty')}
            message={t(`profile.lists.${listName}.description`)}
          />
        }
      />
    </Screen>
  );
};

export default CollectorListScreen;
