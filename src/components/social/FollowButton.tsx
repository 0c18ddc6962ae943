import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useRelationshipChange } from '../../hooks/useRelationshipChange';
import type { Collector } from '../../types/social';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

type FollowState = 'blocked' | 'accepted' | 'pending' | 'public' | 'private';

function getFollowState({
  isBlocked,
  followStatus,
  isVisible,
}: Collector): FollowState {
  if (isBlocked) {
    return 'blocked';
  }
  return followStatus ?? (isVisible ? 'public' : 'private');
}

interface FollowButtonProps {
  collector: Collector;
}

/** Shows the user's relationship with `collector`, and changes it. */
const FollowButton: FC<FollowButtonProps> = ({ collector }) => {
  const { t } = useTranslation();
  const { handle } = collector;
  const relationship = useRelationshipChange(handle);
  const unfollow = useConfirmation(() => relationship.run('unfollow'));
  const state = getFollowState(collector);
  const handlersByState: Record<FollowState, () => void> = {
    blocked: () => relationship.run('unblock'),
    accepted: unfollow.openDialog,
    pending: () => relationship.run('unfollow'),
    public: () => relationship.run('follow'),
    private: () => relationship.run('follow'),
  };

  if (collector.isSelf) {
    return null;
  }
  return (
    <>
      <Button
        label={t(`profile.followButton.${state}`)}
        variant={
          state === 'public' || state === 'private' ? 'primary' : 'secondary'
        }
        isDisabled={relationship.isPending}
        onPress={handlersByState[state]}
      />
      <ConfirmDialog
        title={t('profile.unfollow.title', { handle })}
        message={t('profile.unfollow.message')}
        confirmLabel={t('profile.unfollow.confirm')}
        isDestructive
        {...unfollow.dialogProps}
      />
    </>
  );
};

export default FollowButton;
