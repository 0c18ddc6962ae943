import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import ChipGroup from '../../components/forms/ChipGroup';
import { createThemedStyles, SPACING } from '../../theme';
import type { AlertListName } from '../../types/alerts';

type ListName = AlertListName | 'vault' | 'search';

interface ListSelectorProps<Name extends ListName> {
  names: readonly Name[];
  value: Name;
  onChange(name: Name): void;
}

/** A bar under the header that switches between the lists of a screen. */
const ListSelector = <Name extends ListName>({
  names,
  ...choiceProps
}: ListSelectorProps<Name>): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const getLabel = (name: ListName): string => t(`alerts.lists.${name}`);
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <ChipGroup
          label={t('alerts.lists.label')}
          options={names.map(name => ({ value: name, label: getLabel(name) }))}
          {...choiceProps}
        />
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  chips: { paddingHorizontal: SPACING.lg },
  bar: {
    paddingVertical: SPACING.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
}));

export default ListSelector;
