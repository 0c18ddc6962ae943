import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField from './TextField';
import { type FormFieldProps, useTextController } from './useTextController';
import { type TextRule, validateText } from './validation';

interface FormTextFieldProps<
  Values extends FieldValues,
> extends FormFieldProps<Values> {
  rule: TextRule;
  patternMessage?: string;
}

const FormTextField = <Values extends FieldValues>({
  control,
  name,
  rule,
  patternMessage,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode => {
  const { t } = useTranslation();
  const controller = useTextController(control, name, text =>
    validateText(t, text, rule, patternMessage),
  );
  return (
    <TextField
      {...fieldProps}
      {...controller}
      error={controller.error ?? fieldProps.error}
    />
  );
};

export default FormTextField;
