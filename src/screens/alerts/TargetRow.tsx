import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import CatalogRow from '../../components/catalog/CatalogRow';
import Icon, { type IconName } from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { type ColorName, SPACING } from '../../theme';
import type { AlertTarget } from '../../types/alerts';

interface TargetRowProps {
  target: Pick<AlertTarget, 'entry' | 'finish' | 'tier'>;
  trailing: ReactNode;
  note: { icon: IconName; text: string; color: ColorName };
  onPress(): void;
}

/** A card's row with a full-width note under it. */
const TargetRow: FC<TargetRowProps> = ({
  target: { entry, finish, tier },
  trailing,
  note,
  onPress,
}) => (
  <Touchable onPress={onPress}>
    <CatalogRow entry={entry} finish={finish} tier={tier} trailing={trailing} />
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon name={note.icon} size={18} color={note.color} />
      </View>
      <AppText variant="caption" color={note.color} style={styles.text}>
        {note.text}
      </AppText>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 10, paddingBottom: SPACING.md },
  // Centred under the row's thumbnail.
  icon: { width: 38, alignItems: 'center' },
  text: { flex: 1 },
});

export default TargetRow;
