import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import LoadingState from '../../components/states/LoadingState';
import QueryView from '../../components/states/QueryView';
import { useGetAccountQuery } from '../../store/accountApi';
import type { StackScreenProps } from '../../types/routes';
import AddItemForm from './AddItemForm';
import { useCardQuery } from './form/useCardQuery';

const AddItemScreen: FC<StackScreenProps<'AddItem'>> = ({ route }) => {
  const { t } = useTranslation();
  const query = useCardQuery(route.params.refId);
  // The form's default date is the account's `today`.
  const { isLoading: isAccountLoading } = useGetAccountQuery();
  const entry = query.currentData?.entry;
  if (entry && !isAccountLoading) {
    return (
      <AddItemForm key={entry.refId} entry={entry} selection={route.params} />
    );
  }
  return (
    <Screen title={t('catalog.addToVault')}>
      <QueryView query={query}>{() => <LoadingState />}</QueryView>
    </Screen>
  );
};

export default AddItemScreen;
