import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import ConfirmDialog from '../ConfirmDialog';

interface DiscardGuardProps {
  /** Pass false while saving, so that the screen can close itself afterwards. */
  hasUnsavedChanges: boolean;
}

/** Asks before a back gesture or button discards what the user entered. */
const DiscardGuard: FC<DiscardGuardProps> = ({ hasUnsavedChanges }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  const handleDiscard = (): void => {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  };

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      isDestructive
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
};

export default DiscardGuard;
