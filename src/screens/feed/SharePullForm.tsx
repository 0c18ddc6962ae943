import { type NavigationAction, StackActions } from '@react-navigation/native';
import { type FC, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import DiscardGuard from '../../components/forms/DiscardGuard';
import FormTextField from '../../components/forms/FormTextField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToast } from '../../hooks/useToast';
import { describeFailure } from '../../i18n/describeFailure';
import { toApiFailure } from '../../services/ApiFailure';
import type { LocalFile } from '../../services/Files';
import { useAppDispatch } from '../../store/hooks';
import { publishDraft, saveDraft } from '../../store/postDraftThunks';
import { RADIUS, SPACING } from '../../theme';
import { FIELD_RULES } from '../../types/fieldRules.generated';
import type { VaultItem } from '../../types/vault';
import PullImage from './PullImage';

interface PostForm {
  caption: string;
}

interface SharePullFormProps {
  item: VaultItem;
}

const SharePullForm: FC<SharePullFormProps> = ({ item }) => {
  const { t } = useTranslation();
  const { files, sharing, viewCapture } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const imageRef = useRef<View>(null);
  const [photo, setPhoto] = useState<LocalFile | null>(null);
  const [isArtworkLoading, setIsArtworkLoading] = useState(
    item.entry.imageUrl !== null,
  );
  const form = useForm<PostForm>({ defaultValues: { caption: '' } });
  const hasInput = form.formState.isDirty || photo !== null;

  const captureImage = (): Promise<LocalFile> =>
    viewCapture.captureView(imageRef.current!);
  const pickPhoto = useAsyncAction(async () =>
    setPhoto(await files.pickPhoto()),
  );
  const share = useAsyncAction(async () =>
    sharing.shareFile(await captureImage()),
  );

  const leaveScreen = (action: NavigationAction): void => {
    // The user may have left already, during a slow upload.
    if (navigation.isFocused()) {
      navigation.dispatch(action);
    }
  };

  const post = useAsyncAction(async ({ caption }: PostForm) => {
    const draft = await dispatch(
      saveDraft(item, caption.trim(), await captureImage()),
    );
    try {
      await dispatch(publishDraft(draft));
      showToast({ message: t('feed.share.posted') });
      leaveScreen(StackActions.popTo('MyProfile'));
    } catch (error) {
      const reason = describeFailure(t, toApiFailure(error));
      showToast({ message: t('feed.drafts.saved', { reason }) });
      leaveScreen(StackActions.popTo('Tabs', { screen: 'Feed' }));
    }
  });

  return (
    <Screen
      title={t('feed.share.title')}
      footer={
        <View style={styles.actions}>
          <Button
            label={t('feed.share.share')}
            variant="secondary"
            icon="share-variant"
            isDisabled={isArtworkLoading}
            isLoading={share.isPending}
            onPress={share.run}
          />
          <Button
            label={t('feed.share.post')}
            isDisabled={isArtworkLoading}
            isLoading={post.isPending}
            onPress={() => form.handleSubmit(post.run)()}
            style={styles.mainAction}
          />
        </View>
      }
    >
      <DiscardGuard hasUnsavedChanges={hasInput && !post.isPending} />
      <ScrollContent>
        <View style={styles.preview}>
          <PullImage
            ref={imageRef}
            item={item}
            photoUri={photo?.uri}
            onArtworkLoadEnd={() => setIsArtworkLoading(false)}
          />
        </View>
        <Button
          label={t(photo ? 'profile.edit.removePhoto' : 'feed.share.addPhoto')}
          variant="text"
          icon={photo ? 'image-remove-outline' : 'image-plus-outline'}
          onPress={photo ? () => setPhoto(null) : pickPhoto.run}
        />
        <FormTextField
          control={form.control}
          name="caption"
          label={t('feed.share.caption')}
          hint={t('feed.share.privacyHint')}
          rule={FIELD_RULES.CreatePostDto.caption}
          multiline
        />
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.lg },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  mainAction: { flex: 1 },
});

export default SharePullForm;
