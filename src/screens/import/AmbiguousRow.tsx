import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import CatalogRow from '../../components/catalog/CatalogRow';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { SPACING } from '../../theme';
import type { ImportRow } from '../../types/imports';

interface AmbiguousRowProps {
  importRow: ImportRow;
  selectedIndex: number | undefined;
  /** Called with undefined when the selected candidate is tapped again. */
  onSelect(index: number | undefined): void;
}

const AmbiguousRow: FC<AmbiguousRowProps> = ({
  importRow: { row, text, candidates },
  selectedIndex,
  onSelect,
}) => {
  const { t } = useTranslation();
  const title = t('imports.rowTitle', { row, text });
  return (
    <View style={styles.row}>
      <AppText variant="captionStrong">{title}</AppText>
      <View role="radiogroup" aria-label={title}>
        {candidates.map((candidate, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(isSelected ? undefined : index)}
              style={styles.option}
            >
              <View style={styles.candidate}>
                <CatalogRow {...candidate} />
              </View>
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'primary' : 'outline'}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  candidate: { flex: 1 },
});

export default AmbiguousRow;
