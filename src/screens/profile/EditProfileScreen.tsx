import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import { useGetAccountQuery } from '../../store/accountApi';
import EditProfileForm from './EditProfileForm';

const EditProfileScreen: FC = () => {
  const { t } = useTranslation();
  const accountQuery = useGetAccountQuery();
  return accountQuery.data ? (
    <EditProfileForm account={accountQuery.data} />
  ) : (
    <Screen title={t('profile.edit.title')}>
      <QueryPlaceholder query={accountQuery} />
    </Screen>
  );
};

export default EditProfileScreen;
