import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import QueryView from '../../components/states/QueryView';
import { getBaseTier } from '../../domain/tierPrices';
import { useGetCardPricesQuery } from '../../store/catalogApi';
import type { StackScreenProps } from '../../types/routes';
import CardAlertActions from '../alerts/CardAlertActions';
import CardSections from './CardSections';

/** Shows a card or a sealed product. The route's params hold the language, finish and tier. */
const CardDetailScreen: FC<StackScreenProps<'CardDetail'>> = ({
  route: { params },
  navigation,
}) => {
  const { t } = useTranslation();
  const query = useGetCardPricesQuery({
    refId: params.refId,
    finish: params.finish,
  });
  const card = query.data;
  const selection = {
    refId: params.refId,
    finish: params.finish ?? card?.finish ?? undefined,
    tier: params.tier ?? getBaseTier(params.refId),
  };

  return (
    <Screen
      title={card?.entry.name ?? t('card.title')}
      actions={
        card || params.finish ? (
          <CardAlertActions selection={selection} />
        ) : null
      }
      footer={
        card && (
          <Button
            label={t('catalog.addToVault')}
            onPress={() =>
              navigation.navigate('AddItem', { ...params, ...selection })
            }
          />
        )
      }
    >
      <QueryView query={query} keepsPreviousData>
        {loadedCard => (
          <ScrollContent onRefresh={query.refetch}>
            <CardSections
              card={loadedCard}
              tier={selection.tier}
              onSelectionChange={navigation.setParams}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default CardDetailScreen;
