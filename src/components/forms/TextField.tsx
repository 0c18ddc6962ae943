import { type FC, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useColors } from '../../theme';
import Field, { type FieldProps, useFieldStyles } from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  onBlur?(): void;
}

const TextField: FC<TextFieldProps> = ({
  label,
  hint,
  error,
  leading,
  trailing,
  onBlur,
  style,
  ...inputProps
}) => {
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = (): void => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          Boolean(error) && fieldStyles.invalidBox,
          isFocused &&
            (error ? fieldStyles.focusedInvalidBox : fieldStyles.focusedBox),
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            fieldStyles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});

export default TextField;
