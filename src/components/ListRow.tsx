import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the chevron of a row that has `onPress`. Null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

const ListRow: FC<ListRowProps> = ({
  title,
  subtitle,
  icon,
  trailing,
  isDestructive,
  onPress,
}) => {
  const content = (
    <>
      {icon && (
        <Icon name={icon} color={isDestructive ? 'loss' : 'textSecondary'} />
      )}
      <View style={styles.texts}>
        <AppText color={isDestructive ? 'loss' : 'text'}>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="outline" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  // A wide trailing element moves to a line of its own.
  texts: { flexGrow: 1, flexBasis: '35%' },
});

export default ListRow;
