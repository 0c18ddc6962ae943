import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeletePostMutation } from '../../store/socialApi';
import type { Post } from '../../types/social';
import ConfirmDialog from '../ConfirmDialog';
import IconButton from '../IconButton';
import ReportSheet from './ReportSheet';

interface PostActionProps {
  post: Post;
}

/** Deletes the user's own post, or reports another's. */
const PostAction: FC<PostActionProps> = ({ post }) => {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  const [deletePost] = useDeletePostMutation();
  const deletion = useAsyncAction(() => deletePost(post.id).unwrap());
  const confirmation = useConfirmation(deletion.run);

  if (!post.author.isSelf) {
    return (
      <>
        <IconButton
          icon="flag-outline"
          label={t('feed.post.report')}
          onPress={() => setIsReporting(true)}
        />
        <ReportSheet
          handle={post.author.handle}
          postId={post.id}
          isVisible={isReporting}
          onClose={() => setIsReporting(false)}
        />
      </>
    );
  }
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('feed.post.delete')}
        isDisabled={deletion.isPending}
        onPress={confirmation.openDialog}
      />
      <ConfirmDialog
        title={t('feed.post.deleteTitle')}
        message={t('feed.post.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        {...confirmation.dialogProps}
      />
    </>
  );
};

export default PostAction;
