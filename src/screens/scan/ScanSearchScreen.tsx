import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import CatalogSearch from '../../components/search/CatalogSearch';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStackEntry } from '../../store/scanStackSlice';
import { correctEntry } from '../../store/scanStackThunks';
import type { StackScreenProps } from '../../types/routes';

/** Finds the card of a stack entry by name. The entry keeps its grade or condition. */
const ScanSearchScreen: FC<StackScreenProps<'ScanSearch'>> = ({
  navigation,
  route,
}) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { entryId } = route.params;
  const entry = useAppSelector(state => selectStackEntry(state, entryId));
  const likeliestCard = entry?.card ?? entry?.candidates[0];
  const tier = entry?.card?.tier ?? entry?.slabTier ?? undefined;

  const chooseCard = useAsyncAction(async ({ refId }: { refId: string }) => {
    await dispatch(correctEntry(entryId, { refId, tier }));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen title={t('scan.searchTitle')}>
      <CatalogSearch
        isCardsOnly
        autoFocus={!likeliestCard}
        initialText={likeliestCard?.entry.name}
        onSelect={chooseCard.run}
      />
    </Screen>
  );
};

export default ScanSearchScreen;
