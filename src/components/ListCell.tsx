import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import Divider from './Divider';

interface ListCellProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** Wraps a row of a virtualised list, so that the rows together look like one surface. */
const ListCell: FC<ListCellProps> = ({ isFirst, isLast, children }) => {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  cell: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  last: {
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
}));

export default ListCell;
