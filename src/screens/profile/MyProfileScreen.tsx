import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import EmptyState from '../../components/states/EmptyState';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import { useGetAccountQuery } from '../../store/accountApi';
import type { StackScreenProps } from '../../types/routes';
import PrivacyRows from './PrivacyRows';
import ProfileSummary from './ProfileSummary';
import ProfileView from './ProfileView';

const MyProfileScreen: FC<StackScreenProps<'MyProfile'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const accountQuery = useGetAccountQuery();
  const account = accountQuery.data;
  const handleSharePull = (): void => navigation.navigate('SharePull');

  return (
    <Screen
      title={t('profile.myProfile')}
      actions={
        <>
          <IconButton
            icon="plus-box-outline"
            label={t('feed.share.title')}
            onPress={handleSharePull}
          />
          <IconButton
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {account ? (
        <ProfileView
          handle={account.handle}
          renderHeader={profile => (
            <>
              <ProfileSummary profile={profile}>
                <Button
                  label={t('profile.edit.title')}
                  variant="secondary"
                  onPress={() => navigation.navigate('EditProfile')}
                />
              </ProfileSummary>
              <PrivacyRows
                account={account}
                requestCount={profile.followRequestCount}
              />
            </>
          )}
          renderEmptyState={() => (
            <EmptyState
              icon="cards-outline"
              title={t('profile.empty.noPosts.title')}
              message={t('profile.empty.own')}
            >
              <Button label={t('feed.share.title')} onPress={handleSharePull} />
            </EmptyState>
          )}
        />
      ) : (
        <QueryPlaceholder query={accountQuery} />
      )}
    </Screen>
  );
};

export default MyProfileScreen;
