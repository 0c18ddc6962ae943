import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToast } from '../../hooks/useToast';
import {
  useAddWatchMutation,
  useDeleteWatchMutation,
  useGetAlertTargetQuery,
} from '../../store/alertsApi';
import type { CatalogSelection } from '../../types/routes';

interface CardAlertActionsProps {
  selection: CatalogSelection;
}

/** The Watch and Set alert buttons in the header of a card or a product. */
const CardAlertActions: FC<CardAlertActionsProps> = ({ selection }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { watchId, rule } = useGetAlertTargetQuery(selection).currentData ?? {};
  const [addWatch] = useAddWatchMutation();
  const [deleteWatch] = useDeleteWatchMutation();

  const toggleWatch = useAsyncAction(async () => {
    if (watchId) {
      await deleteWatch(watchId).unwrap();
      showToast({ message: t('alerts.watch.removed') });
      return;
    }
    await addWatch(selection).unwrap();
    showToast({
      message: t('alerts.watch.added'),
      action: {
        label: t('alerts.watch.view'),
        onPress: () => navigation.navigate('Alerts', { listName: 'watches' }),
      },
    });
  });
  const confirmation = useConfirmation(toggleWatch.run);

  return (
    <>
      <IconButton
        icon={watchId ? 'star' : 'star-outline'}
        color={watchId ? 'primary' : undefined}
        label={t(watchId ? 'alerts.watch.remove' : 'alerts.watch.add')}
        onPress={rule ? confirmation.openDialog : toggleWatch.run}
      />
      <IconButton
        icon={rule ? 'bell' : 'bell-plus-outline'}
        color={rule ? 'primary' : undefined}
        label={t(rule ? 'alerts.editRule' : 'alerts.setRule')}
        onPress={() => navigation.navigate('AlertRule', selection)}
      />
      <ConfirmDialog
        {...confirmation.dialogProps}
        title={t('alerts.watch.removeTitle')}
        message={t('alerts.watch.removeMessage')}
        confirmLabel={t('alerts.watch.remove')}
        isDestructive
      />
    </>
  );
};

export default CardAlertActions;
