import { type FC, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import PostCard from '../../components/social/PostCard';
import EmptyState from '../../components/states/EmptyState';
import StaleDataBanner from '../../components/states/StaleDataBanner';
import { api } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import {
  REFETCH_ON_MOUNT,
  useListFeedInfiniteQuery,
} from '../../store/socialApi';
import type { TabScreenProps } from '../../types/routes';
import DraftList from './DraftList';
import FollowRequestBanner from './FollowRequestBanner';
import SuggestedCollectors from './SuggestedCollectors';

const FeedScreen: FC<TabScreenProps<'Feed'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const feedQuery = useListFeedInfiniteQuery(undefined, REFETCH_ON_MOUNT);
  const handleFindCollectors = (): void =>
    navigation.navigate('FindCollectors');

  // A tab stays mounted, so returning to it would otherwise show no new post or request.
  useEffect(
    () =>
      navigation.addListener('tabPress', () =>
        dispatch(api.util.invalidateTags(['Social'])),
      ),
    [navigation, dispatch],
  );

  return (
    <Screen
      title={t('common.tabs.Feed')}
      actions={
        <>
          <IconButton
            icon="account-search-outline"
            label={t('feed.find.title')}
            onPress={handleFindCollectors}
          />
          <IconButton
            icon="plus-box-outline"
            label={t('feed.share.title')}
            onPress={() => navigation.navigate('SharePull')}
          />
          <IconButton
            icon="account-circle-outline"
            label={t('profile.myProfile')}
            onPress={() => navigation.navigate('MyProfile')}
          />
        </>
      }
    >
      <StaleDataBanner queries={[feedQuery]} />
      <PagedList
        query={feedQuery}
        getKey={post => post.id}
        renderItem={post => <PostCard post={post} />}
        header={
          <>
            <FollowRequestBanner />
            <DraftList />
          </>
        }
        emptyState={
          <View style={styles.emptyState}>
            <EmptyState
              icon="account-group-outline"
              title={t('feed.empty.title')}
              message={t('feed.empty.message')}
            >
              <Button
                label={t('feed.find.title')}
                variant="secondary"
                onPress={handleFindCollectors}
              />
            </EmptyState>
            <SuggestedCollectors />
          </View>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  emptyState: { flexGrow: 1 },
});

export default FeedScreen;
