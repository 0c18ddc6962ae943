import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { SPACING } from '../../theme';
import type { Collector } from '../../types/social';
import AppText from '../AppText';
import Touchable from '../Touchable';
import Avatar from './Avatar';

interface CollectorRowProps extends PropsWithChildren {
  collector: Collector;
  /** Precedes the handle. */
  detail?: string;
}

/** Opens the collector's profile. `children` are the buttons at the trailing edge. */
const CollectorRow: FC<CollectorRowProps> = ({
  collector,
  detail,
  children,
}) => {
  const navigation = useStackNavigation();
  const { handle } = collector;

  const handlePress = (): void =>
    collector.isSelf
      ? navigation.navigate('MyProfile')
      : navigation.navigate('Profile', { handle });

  return (
    <View style={styles.row}>
      <Touchable onPress={handlePress} style={styles.identity}>
        <Avatar url={collector.avatarUrl} size={40} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {collector.displayName}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {detail ? `${detail} · @${handle}` : `@${handle}`}
          </AppText>
        </View>
      </Touchable>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});

export default CollectorRow;
