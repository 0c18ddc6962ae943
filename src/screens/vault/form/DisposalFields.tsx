import type { FC } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateField from '../../../components/forms/DateField';
import FormAmountField from '../../../components/forms/FormAmountField';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ItemFormValues } from './itemFormValues';

interface DisposalFieldsProps {
  control: Control<ItemFormValues>;
  isSale: boolean;
}

/** The price and date of a sale, or the date on which a product was opened. */
const DisposalFields: FC<DisposalFieldsProps> = ({ control, isSale }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { field, fieldState } = useController({
    control,
    name: 'disposedAt',
    rules: {
      validate: (disposedAt, { acquiredAt }) =>
        disposedAt && disposedAt < acquiredAt
          ? t('item.disposedTooEarly', {
              date: formatter.formatFullDate(acquiredAt),
            })
          : undefined,
    },
  });
  if (!field.value) {
    return null;
  }
  return (
    <>
      {isSale && (
        <FormAmountField
          control={control}
          name="salePrice"
          label={t('item.salePrice')}
          hint={t('item.salePriceHint')}
        />
      )}
      <DateField
        label={t(isSale ? 'item.soldAt' : 'item.openedAt')}
        error={fieldState.error?.message}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
};

export default DisposalFields;
