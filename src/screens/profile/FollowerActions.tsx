import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useRelationshipChange } from '../../hooks/useRelationshipChange';

interface FollowerActionsProps {
  handle: string;
  isRequest: boolean;
}

/** Approves or denies a request, or removes a follower. */
const FollowerActions: FC<FollowerActionsProps> = ({ handle, isRequest }) => {
  const { t } = useTranslation();
  const { run: changeRelationship, isPending } = useRelationshipChange(handle);
  const removal = useConfirmation(() => changeRelationship('remove'));

  if (isRequest) {
    return (
      <>
        <IconButton
          icon="check-circle"
          color="primary"
          label={t('profile.request.approve')}
          isDisabled={isPending}
          onPress={() => changeRelationship('approve')}
        />
        <IconButton
          icon="close"
          label={t('profile.request.deny')}
          isDisabled={isPending}
          onPress={() => changeRelationship('deny')}
        />
      </>
    );
  }
  return (
    <>
      <Button
        label={t('profile.remove.confirm')}
        variant="text"
        isDisabled={isPending}
        onPress={removal.openDialog}
      />
      <ConfirmDialog
        title={t('profile.remove.title', { handle })}
        message={t('profile.remove.message')}
        confirmLabel={t('profile.remove.confirm')}
        isDestructive
        {...removal.dialogProps}
      />
    </>
  );
};

export default FollowerActions;
