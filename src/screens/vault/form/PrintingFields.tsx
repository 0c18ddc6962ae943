import type { FC } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChipGroup from '../../../components/forms/ChipGroup';
import Field from '../../../components/forms/Field';
import GradingFields from '../../../components/vault/GradingFields';
import { getTier, parseTier } from '../../../domain/grading';
import { formatFinish } from '../../../i18n/catalogLabels';
import { SPACING } from '../../../theme';
import type { CatalogEntry } from '../../../types/catalog';
import type { ItemFormValues } from './itemFormValues';
import { useCardQuery } from './useCardQuery';

interface PrintingFieldsProps {
  control: Control<ItemFormValues>;
  entry: CatalogEntry;
}

/** The fields that decide which market and tier price a card. */
const PrintingFields: FC<PrintingFieldsProps> = ({ control, entry }) => {
  const { t } = useTranslation();
  const printings = useCardQuery(entry.refId).currentData?.printings ?? [];
  const tier = useController({ control, name: 'tier' }).field;
  const finish = useController({ control, name: 'finish' }).field;
  const refId = useController({ control, name: 'refId' }).field;
  return (
    <View style={styles.fields}>
      <GradingFields
        value={parseTier(tier.value)}
        onChange={grading => tier.onChange(getTier(grading))}
      />
      {entry.finishes.length > 1 && (
        <Field label={t('catalog.finish')}>
          <ChipGroup
            label={t('catalog.finish')}
            options={entry.finishes.map(name => ({
              value: name,
              label: formatFinish(t, name),
            }))}
            value={finish.value}
            onChange={finish.onChange}
          />
        </Field>
      )}
      {printings.length > 1 && (
        <Field label={t('catalog.language')}>
          <ChipGroup
            label={t('catalog.language')}
            options={printings.map(printing => ({
              value: printing.refId,
              label: printing.language.toUpperCase(),
            }))}
            value={refId.value}
            onChange={refId.onChange}
          />
        </Field>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
});

export default PrintingFields;
