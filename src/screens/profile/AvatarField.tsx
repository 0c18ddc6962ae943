import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Avatar from '../../components/social/Avatar';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import type { LocalFile } from '../../services/Files';
import { SPACING } from '../../theme';

/** The saved upload, or a newly picked photo. Both are null for no avatar. */
export interface AvatarValue {
  url: string | null;
  photo: LocalFile | null;
}

interface AvatarFieldProps {
  value: AvatarValue;
  onChange(value: AvatarValue): void;
}

const AvatarField: FC<AvatarFieldProps> = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { files } = useServices();

  const pickPhoto = useAsyncAction(async () => {
    const photo = await files.pickPhoto();
    if (photo) {
      onChange({ url: null, photo });
    }
  });

  return (
    <View style={styles.field}>
      <Avatar url={value.url} localUri={value.photo?.uri} size={96} />
      <View style={styles.buttons}>
        <Button
          label={t('profile.edit.choosePhoto')}
          variant="text"
          onPress={pickPhoto.run}
        />
        {value.url || value.photo ? (
          <Button
            label={t('profile.edit.removePhoto')}
            variant="text"
            onPress={() => onChange({ url: null, photo: null })}
          />
        ) : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});

export default AvatarField;
