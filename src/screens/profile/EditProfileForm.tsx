import type { FC } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DiscardGuard from '../../components/forms/DiscardGuard';
import FormTextField from '../../components/forms/FormTextField';
import Icon from '../../components/Icon';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Banner from '../../components/states/Banner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { toApiFailure } from '../../services/ApiFailure';
import { type Account, useUpdateAccountMutation } from '../../store/accountApi';
import { useUploadImageMutation } from '../../store/mediaApi';
import { FIELD_RULES } from '../../types/fieldRules.generated';
import AvatarField, { type AvatarValue } from './AvatarField';

const RULES = FIELD_RULES.UpdateAccountDto;

interface ProfileForm {
  avatar: AvatarValue;
  displayName: string;
  handle: string;
  bio: string;
}

interface EditProfileFormProps {
  account: Account;
}

const EditProfileForm: FC<EditProfileFormProps> = ({ account }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [updateAccount] = useUpdateAccountMutation();
  const [uploadImage] = useUploadImageMutation();
  const { control, formState, handleSubmit, setError } = useForm<ProfileForm>({
    defaultValues: {
      avatar: { url: account.avatarUrl, photo: null },
      displayName: account.displayName,
      handle: account.handle,
      bio: account.bio,
    },
  });
  const { field: avatarField } = useController({ control, name: 'avatar' });

  const save = useAsyncAction(async ({ avatar, ...fields }: ProfileForm) => {
    const { url: avatarUrl } = avatar.photo
      ? await uploadImage({ file: avatar.photo, purpose: 'avatar' }).unwrap()
      : avatar;
    try {
      await updateAccount({ ...fields, avatarUrl }).unwrap();
      navigation.goBack();
    } catch (error) {
      if (toApiFailure(error).code !== 'handle_taken') {
        throw error;
      }
      setError(
        'handle',
        { message: t('errors.handle_taken') },
        { shouldFocus: true },
      );
    }
  }, 'inline');

  return (
    <Screen
      title={t('profile.edit.title')}
      footer={
        <>
          <Banner tone="error" message={save.errorMessage} />
          <Button
            label={t('common.save')}
            isLoading={save.isPending}
            onPress={() => handleSubmit(save.run)()}
          />
        </>
      }
    >
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !save.isPending} />
      <ScrollContent>
        <AvatarField
          value={avatarField.value}
          onChange={avatarField.onChange}
        />
        <FormTextField
          control={control}
          name="displayName"
          label={t('profile.edit.displayName')}
          rule={RULES.displayName}
        />
        <FormTextField
          control={control}
          name="handle"
          label={t('profile.edit.handle')}
          hint={t('profile.edit.handleHint')}
          rule={RULES.handle}
          patternMessage={t('profile.edit.handlePattern')}
          leading={<Icon name="at" size={18} />}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="bio"
          label={t('profile.edit.bio')}
          hint={t('profile.edit.bioHint')}
          rule={RULES.bio}
          multiline
        />
      </ScrollContent>
    </Screen>
  );
};

export default EditProfileForm;
