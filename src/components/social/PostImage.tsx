import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { IMAGE_QUERY_OPTIONS, useGetImageQuery } from '../../store/mediaApi';
import { createThemedStyles, PULL_IMAGE_SIZE } from '../../theme';
import type { Post } from '../../types/social';
import Button from '../Button';

interface PostImageProps {
  post: Post;
}

const PostImage: FC<PostImageProps> = ({ post }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    currentData: uri,
    isError,
    refetch,
  } = useGetImageQuery(post.imageUrl, IMAGE_QUERY_OPTIONS);
  return (
    <View style={styles.frame}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible
          aria-label={t('feed.post.image', { name: post.entry.name })}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        isError && (
          <Button
            label={t('feed.post.reloadImage')}
            variant="text"
            icon="image-refresh-outline"
            onPress={refetch}
          />
        )
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {
    justifyContent: 'center',
    width: '100%',
    aspectRatio: PULL_IMAGE_SIZE.width / PULL_IMAGE_SIZE.height,
    backgroundColor: colors.surfaceMuted,
  },
}));

export default PostImage;
