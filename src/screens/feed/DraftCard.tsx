import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';
import type { PostDraft } from '../../store/postDraftsSlice';
import { deleteDraft, publishDraft } from '../../store/postDraftThunks';
import { SPACING } from '../../theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CatalogRow from '../../components/catalog/CatalogRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import Banner from '../../components/states/Banner';
import Surface from '../../components/Surface';

interface DraftCardProps {
  draft: PostDraft;
}

const DraftCard: FC<DraftCardProps> = ({ draft }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const deletion = useAsyncAction(() => dispatch(deleteDraft(draft.id)));
  const confirmation = useConfirmation(deletion.run);

  const publish = useAsyncAction(async () => {
    await dispatch(publishDraft(draft));
    showToast({ message: t('feed.share.posted') });
  }, 'inline');

  return (
    <Surface style={styles.card}>
      <View style={styles.header}>
        <View style={styles.item}>
          <CatalogRow entry={draft.entry} tier={draft.tier} />
        </View>
        <IconButton
          icon="trash-can-outline"
          label={t('feed.drafts.delete')}
          isDisabled={publish.isPending}
          onPress={confirmation.openDialog}
        />
      </View>
      {draft.caption ? <AppText>{draft.caption}</AppText> : null}
      <Banner tone="error" message={publish.errorMessage} />
      <Button
        label={t('feed.drafts.post')}
        variant="secondary"
        isLoading={publish.isPending}
        onPress={publish.run}
      />
      <ConfirmDialog
        title={t('feed.drafts.deleteTitle')}
        message={t('feed.post.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        {...confirmation.dialogProps}
      />
    </Surface>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  item: { flex: 1 },
});

export default DraftCard;
