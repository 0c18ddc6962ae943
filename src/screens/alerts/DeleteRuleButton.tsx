import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import { useConfirmation } from '../../hooks/useConfirmation';

interface DeleteRuleButtonProps {
  onDelete(): void;
}

const DeleteRuleButton: FC<DeleteRuleButtonProps> = ({ onDelete }) => {
  const { t } = useTranslation();
  const { openDialog, dialogProps } = useConfirmation(onDelete);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('alerts.deletion.action')}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t('alerts.deletion.title')}
        message={t('alerts.deletion.message')}
        confirmLabel={t('common.delete')}
        isDestructive
      />
    </>
  );
};

export default DeleteRuleButton;
