import type { FC, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import Screen from '../../components/Screen';
import FollowButton from '../../components/social/FollowButton';
import EmptyState from '../../components/states/EmptyState';
import { useGetProfileQuery } from '../../store/socialApi';
import type { StackScreenProps } from '../../types/routes';
import type { Collector } from '../../types/social';
import ProfileMenu from './ProfileMenu';
import ProfileSummary from './ProfileSummary';
import ProfileView from './ProfileView';

const ICONS_BY_EMPTY_REASON = {
  blocked: 'cancel',
  private: 'lock-outline',
  noPosts: 'cards-outline',
} satisfies Record<string, IconName>;

function getEmptyReason({
  isBlocked,
  isVisible,
}: Collector): keyof typeof ICONS_BY_EMPTY_REASON {
  if (isBlocked) {
    return 'blocked';
  }
  return isVisible ? 'noPosts' : 'private';
}

const ProfileScreen: FC<StackScreenProps<'Profile'>> = ({ route }) => {
  const { t } = useTranslation();
  const { handle } = route.params;
  const { currentData: collector } = useGetProfileQuery(handle);

  const renderEmptyState = (profile: Collector): ReactElement => {
    const reason = getEmptyReason(profile);
    return (
      <EmptyState
        icon={ICONS_BY_EMPTY_REASON[reason]}
        title={t(`profile.empty.${reason}.title`)}
        message={t(`profile.empty.${reason}.message`)}
      />
    );
  };

  return (
    <Screen
      title={t('profile.title')}
      actions={
        collector && !collector.isSelf && <ProfileMenu collector={collector} />
      }
    >
      <ProfileView
        handle={handle}
        renderHeader={profile => (
          <ProfileSummary profile={profile}>
            <FollowButton collector={profile} />
          </ProfileSummary>
        )}
        renderEmptyState={renderEmptyState}
      />
    </Screen>
  );
};

export default ProfileScreen;
