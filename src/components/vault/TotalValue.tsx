import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';

interface TotalValueProps {
  title: string;
  note?: string;
  totalEur: string;
}

const TotalValue: FC<TotalValueProps> = ({ title, note, totalEur }) => {
  const formatter = useFormatter();
  return (
    <View accessible role="group" testID="total-value">
      <View style={styles.captions}>
        <AppText variant="caption" color="textSecondary">
          {title}
        </AppText>
        {note ? (
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        ) : null}
      </View>
      <AppText variant="display">{formatter.formatEuros(totalEur)}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

export default TotalValue;
