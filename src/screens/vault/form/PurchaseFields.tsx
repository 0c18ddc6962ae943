import type { FC } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateField from '../../../components/forms/DateField';
import FormAmountField from '../../../components/forms/FormAmountField';
import FormIntegerField from '../../../components/forms/FormIntegerField';
import FormTextField from '../../../components/forms/FormTextField';
import { FIELD_RULES } from '../../../types/fieldRules.generated';
import type { ItemFormValues } from './itemFormValues';

interface PurchaseFieldsProps {
  control: Control<ItemFormValues>;
}

const PurchaseFields: FC<PurchaseFieldsProps> = ({ control }) => {
  const { t } = useTranslation();
  const acquiredAt = useController({
    control,
    name: 'acquiredAt',
    rules: { deps: 'disposedAt' },
  }).field;
  return (
    <>
      <FormIntegerField
        control={control}
        name="quantity"
        label={t('item.quantity')}
        rule={FIELD_RULES.AddItemDto.quantity}
      />
      <FormAmountField
        control={control}
        name="purchasePrice"
        label={t('item.purchasePrice')}
        hint={t('item.purchasePriceHint')}
      />
      <DateField
        label={t('item.acquiredAt')}
        value={acquiredAt.value}
        onChange={acquiredAt.onChange}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('item.note')}
        hint={t('item.noteHint')}
        rule={FIELD_RULES.AddItemDto.note}
        multiline
      />
    </>
  );
};

export default PurchaseFields;
