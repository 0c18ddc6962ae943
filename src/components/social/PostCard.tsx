import { type FC, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { markEstimate, NO_FIGURE } from '../../i18n/priceLabels';
import { SPACING } from '../../theme';
import type { Post } from '../../types/social';
import AppText from '../AppText';
import CatalogRow from '../catalog/CatalogRow';
import Surface from '../Surface';
import CollectorRow from './CollectorRow';
import PostAction from './PostAction';
import PostImage from './PostImage';

interface PostCardProps {
  post: Post;
}

const PostCard: FC<PostCardProps> = ({ post }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { entry, finish, tier, valueEur, priceDate } = post;

  const handleOpenCard = (): void =>
    navigation.navigate('CardDetail', {
      refId: entry.refId,
      finish: finish ?? undefined,
      tier,
    });

  return (
    <Surface style={styles.card}>
      <View style={styles.header}>
        <CollectorRow
          collector={post.author}
          detail={formatter.formatDate(post.createdAt)}
        >
          <PostAction post={post} />
        </CollectorRow>
      </View>
      <PostImage post={post} />
      <View style={styles.body}>
        {post.caption ? (
          <AppText style={styles.caption}>{post.caption}</AppText>
        ) : null}
        <CatalogRow
          entry={entry}
          finish={finish}
          tier={tier}
          trailing={
            <AppText variant="bodyStrong">
              {valueEur === null
                ? NO_FIGURE
                : markEstimate(
                    formatter.formatEuros(valueEur),
                    post.isEstimated,
                  )}
            </AppText>
          }
          onPress={handleOpenCard}
        />
        <AppText variant="footnote" color="textSecondary">
          {priceDate
            ? t('feed.post.priceSource', {
                source: post.priceSource,
                date: formatter.formatDate(priceDate),
              })
            : t('catalog.noPrice')}
        </AppText>
      </View>
    </Surface>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: SPACING.lg },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  body: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  caption: { marginTop: SPACING.sm },
});

export default memo(PostCard);
