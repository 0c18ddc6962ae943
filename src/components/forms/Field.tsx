import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import AppText from '../AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts a label above an input, and its hint or error below. */
const Field: FC<PropsWithChildren<FieldProps>> = ({
  label,
  hint,
  error,
  children,
}) => {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="caption" color="loss">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

export const useFieldStyles = createThemedStyles(colors => ({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  focusedBox: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalidBox: { borderColor: colors.loss },
  focusedInvalidBox: { boxShadow: `0 0 0 1px ${colors.loss}` },
  // The surrounding box shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.md,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

export default Field;
