import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const { handle } = collector;

  const handlePress = (): void =>
    collector.isSelf
      ? navigation.navigate('MyProfile')
      : navigation.navigate('Profile', { handle });

  return (
    <View style={styles.row}>
      <Touchable
        onPress={handlePress}
        style={[styles.identity, isLargeText && styles.wideIdentity]}
      >
        <Avatar url={collector.avatarUrl} size={40} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {collector.displayName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {detail ? `${detail} · @${handle}` : `@${handle}`}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  identity: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  // Anything wider than one icon moves to a line of its own.
  wideIdentity: { flexBasis: '75%' },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});

export default CollectorRow;
