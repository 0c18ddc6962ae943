import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import MenuSheet, { type MenuAction } from '../../components/MenuSheet';
import ReportSheet from '../../components/social/ReportSheet';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useRelationshipChange } from '../../hooks/useRelationshipChange';
import type { Collector } from '../../types/social';

interface ProfileMenuProps {
  collector: Collector;
}

const ProfileMenu: FC<ProfileMenuProps> = ({
  collector: { handle, isBlocked },
}) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [isReporting, setIsReporting] = useState(false);
  const relationship = useRelationshipChange(handle);
  const block = useConfirmation(() => relationship.run('block'));

  const reportAction: MenuAction = {
    title: t('profile.report.action'),
    icon: 'flag-outline',
    onPress: () => setIsReporting(true),
  };
  const blockAction: MenuAction = {
    title: t('profile.block.confirm'),
    icon: 'cancel',
    isDestructive: true,
    onPress: block.openDialog,
  };

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('profile.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title={`@${handle}`}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={isBlocked ? [reportAction] : [reportAction, blockAction]}
      />
      <ReportSheet
        handle={handle}
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
      />
      <ConfirmDialog
        title={t('profile.block.title', { handle })}
        message={t('profile.block.message')}
        confirmLabel={t('profile.block.confirm')}
        isDestructive
        {...block.dialogProps}
      />
    </>
  );
};

export default ProfileMenu;
