import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import ConfirmDialog from '../../components/ConfirmDialog';
import ListRow from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';
import { deleteAccount } from '../../store/sessionThunks';

const DeleteAccountRow: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const deletion = useAsyncAction(async () => {
    await dispatch(deleteAccount());
    showToast({ message: t('settings.deletion.done') });
  });
  const confirmation = useConfirmation(deletion.run);

  return (
    <>
      <ListRow
        icon="delete-forever-outline"
        title={t('settings.deletion.action')}
        isDestructive
        trailing={deletion.isPending && <ActivityIndicator aria-hidden />}
        onPress={confirmation.openDialog}
      />
      <ConfirmDialog
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
        isDestructive
        {...confirmation.dialogProps}
      />
    </>
  );
};

export default DeleteAccountRow;
