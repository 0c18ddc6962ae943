import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import ConfirmDialog from '../../components/ConfirmDialog';
import ListRow from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { selectUnsentCount } from '../../store/unsentWork';

const SignOutRow: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectUnsentCount);
  const endSession = useAsyncAction(() => dispatch(signOut()));
  const confirmation = useConfirmation(endSession.run);
  return (
    <>
      <ListRow
        icon="logout"
        title={t('settings.signOut.action')}
        trailing={endSession.isPending && <ActivityIndicator aria-hidden />}
        onPress={unsentCount > 0 ? confirmation.openDialog : endSession.run}
      />
      <ConfirmDialog
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message', { count: unsentCount })}
        confirmLabel={t('settings.signOut.confirm')}
        isDestructive
        {...confirmation.dialogProps}
      />
    </>
  );
};

export default SignOutRow;
