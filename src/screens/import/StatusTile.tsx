import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import type { ImportRowStatus } from '../../types/imports';

interface StatusTileProps {
  status: ImportRowStatus;
  rowCount: number;
  isSelected: boolean;
  onPress(): void;
}

/** Shows how many rows have `status`, and selects their list. */
const StatusTile: FC<StatusTileProps> = ({
  status,
  rowCount,
  isSelected,
  onPress,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <AppText variant="caption" color={color}>
        {t(`imports.tabs.${status}`)}
      </AppText>
      <AppText variant="title" color={color}>
        {formatter.formatNumber(rowCount)}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    padding: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: RADIUS.md,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryMuted,
  },
}));

export default StatusTile;
