import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import EmptyState from '../../components/states/EmptyState';
import LoadingState from '../../components/states/LoadingState';
import { summarizeStack } from '../../domain/scanStack';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStackEntries } from '../../store/scanStackSlice';
import {
  addStackToVault,
  removeStackEntries,
} from '../../store/scanStackThunks';
import type { StackScreenProps } from '../../types/routes';
import ReviewList from './ReviewList';
import { useStackRepricing } from './useStackRepricing';

const ReviewStackScreen: FC<StackScreenProps<'ReviewStack'>> = ({
  navigation,
}) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const today = useToday();
  const entries = useAppSelector(selectStackEntries);
  const { cardCount } = summarizeStack(entries);
  useStackRepricing();

  const addAll = useAsyncAction(async () => {
    const { isSent } = await dispatch(addStackToVault(today));
    showToast({
      message: isSent
        ? t('scan.review.added', { count: cardCount })
        : t('outbox.queued'),
    });
    if (cardCount === entries.length && navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Vault' });
    }
  });

  const clearStack = useConfirmation(() =>
    dispatch(removeStackEntries(entries.map(entry => entry.id))),
  );

  if (addAll.isPending) {
    return (
      <Screen title={t('scan.review.title')}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('scan.review.title')}
      actions={
        entries.length > 0 && (
          <IconButton
            icon="delete-sweep-outline"
            label={t('scan.review.clear')}
            onPress={clearStack.openDialog}
          />
        )
      }
      footer={
        cardCount > 0 && (
          <Button
            label={t('scan.review.addAll', { count: cardCount })}
            onPress={addAll.run}
          />
        )
      }
    >
      {entries.length > 0 ? (
        <ReviewList entries={entries} />
      ) : (
        <EmptyState
          icon="line-scan"
          title={t('scan.review.emptyTitle')}
          message={t('scan.review.emptyMessage')}
        >
          <Button
            label={t('scan.review.backToCamera')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      )}
      <ConfirmDialog
        {...clearStack.dialogProps}
        title={t('scan.review.clearTitle')}
        message={t('scan.review.clearMessage')}
        confirmLabel={t('scan.review.clear')}
        isDestructive
      />
    </Screen>
  );
};

export default ReviewStackScreen;
