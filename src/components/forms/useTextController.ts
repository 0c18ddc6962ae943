import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import type { TextFieldProps } from './TextField';

/** Binds a field component to one string value of a react-hook-form form. */
export interface FormFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

interface TextController extends Pick<
  TextFieldProps,
  'ref' | 'error' | 'onBlur'
> {
  value: string;
  onChangeText(text: string): void;
}

/** `getError` receives the trimmed text and returns a message if it is invalid. */
export function useTextController<Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPathByValue<Values, string>,
  getError: (text: string) => string | undefined,
): TextController {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: text => getError(text.trim()) },
  });
  return {
    ref: field.ref,
    value: field.value,
    error: fieldState.error?.message,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
  };
}
