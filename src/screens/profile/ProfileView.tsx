import type { FC, ReactElement } from 'react';
import PagedList from '../../components/PagedList';
import PostCard from '../../components/social/PostCard';
import QueryView from '../../components/states/QueryView';
import {
  REFETCH_ON_MOUNT,
  useGetProfileQuery,
  useListProfilePostsInfiniteQuery,
} from '../../store/socialApi';
import type { CollectorProfile } from '../../types/social';

interface ProfileViewProps {
  handle: string;
  renderHeader(profile: CollectorProfile): ReactElement;
  renderEmptyState(profile: CollectorProfile): ReactElement;
}

/** Loads a profile and lists its posts. */
const ProfileView: FC<ProfileViewProps> = ({
  handle,
  renderHeader,
  renderEmptyState,
}) => {
  const profileQuery = useGetProfileQuery(handle, REFETCH_ON_MOUNT);
  const postsQuery = useListProfilePostsInfiniteQuery(handle, REFETCH_ON_MOUNT);
  return (
    <QueryView query={profileQuery} secondaryQueries={[postsQuery]}>
      {profile => (
        <PagedList
          query={postsQuery}
          getKey={post => post.id}
          renderItem={post => <PostCard post={post} />}
          header={renderHeader(profile)}
          emptyState={renderEmptyState(profile)}
          onRefresh={() =>
            Promise.all([profileQuery.refetch(), postsQuery.refetch()])
          }
        />
      )}
    </QueryView>
  );
};

export default ProfileView;
