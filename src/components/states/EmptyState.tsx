import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import AppText from '../AppText';
import Icon, { type IconName } from '../Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon?: IconName;
  title: string;
  message: string;
}

/** `children` are the buttons that say what to do next. */
const EmptyState: FC<EmptyStateProps> = ({
  icon,
  title,
  message,
  children,
}) => {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={40} color="primary" />
        </View>
      )}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconCircle: {
    padding: 20,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryMuted,
  },
  message: { marginBottom: SPACING.sm },
}));

export default EmptyState;
