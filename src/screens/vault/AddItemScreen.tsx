import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import LoadingState from '../../components/states/LoadingState';
import QueryView from '../../components/states/QueryView';
import { useGetAccountQuery } from '../../store/accountApi';
import { useAppSelector } from '../../store/hooks';
import { selectStackEntry } from '../../store/scanStackSlice';
import type { StackScreenProps } from '../../types/routes';
import AddItemForm from './AddItemForm';
import { useCardQuery } from './form/useCardQuery';

const AddItemScreen: FC<StackScreenProps<'AddItem'>> = ({ route }) => {
  const { t } = useTranslation();
  const { refId, stackEntryId = '' } = route.params;
  const query = useCardQuery(refId);
  // A scanned card can be added offline. It is held in state, because adding it removes it from the stack.
  const stackEntry = useAppSelector(state =>
    selectStackEntry(state, stackEntryId),
  );
  const [scannedCard] = useState(stackEntry?.card);
  // The form's default date is the account's `today`.
  const { isLoading: isAccountLoading } = useGetAccountQuery();
  const entry =
    scannedCard?.refId === refId ? scannedCard.entry : query.currentData?.entry;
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
