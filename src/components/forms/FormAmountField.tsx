import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseAmountInput } from '../../domain/amountInput';
import Icon from '../Icon';
import TextField from './TextField';
import { type FormFieldProps, useTextController } from './useTextController';

/** An optional amount in euros. The form holds the typed text; `parseAmountInput` converts it. */
const FormAmountField = <Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values>): ReactNode => {
  const { t } = useTranslation();
  const controller = useTextController(control, name, text =>
    text && !parseAmountInput(text) ? t('common.validation.amount') : undefined,
  );
  return (
    <TextField
      inputMode="decimal"
      leading={<Icon name="currency-eur" size={18} />}
      {...fieldProps}
      {...controller}
    />
  );
};

export default FormAmountField;
