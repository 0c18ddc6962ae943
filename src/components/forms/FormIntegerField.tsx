import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import IconButton from '../IconButton';
import TextField from './TextField';
import { type FormFieldProps, useTextController } from './useTextController';
import { type RangeRule, validateInteger } from './validation';

interface FormIntegerFieldProps<
  Values extends FieldValues,
> extends FormFieldProps<Values> {
  rule: RangeRule;
}

/** A whole number that can be typed or stepped. The form holds the typed text. */
const FormIntegerField = <Values extends FieldValues>({
  control,
  name,
  rule,
  ...fieldProps
}: FormIntegerFieldProps<Values>): ReactNode => {
  const { t } = useTranslation();
  const controller = useTextController(control, name, text =>
    validateInteger(t, text, rule),
  );
  const currentValue = Math.trunc(Number(controller.value)) || 0;
  const { label } = fieldProps;

  const handleStep = (step: number): void =>
    controller.onChangeText(
      String(
        Math.min(rule.maximum, Math.max(rule.minimum, currentValue + step)),
      ),
    );

  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <View style={styles.steppers}>
          <IconButton
            icon="minus"
            color="primary"
            label={t('common.decrease', { label })}
            isDisabled={currentValue <= rule.minimum}
            onPress={() => handleStep(-1)}
          />
          <IconButton
            icon="plus"
            color="primary"
            label={t('common.increase', { label })}
            isDisabled={currentValue >= rule.maximum}
            onPress={() => handleStep(1)}
          />
        </View>
      }
      {...fieldProps}
      {...controller}
    />
  );
};

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row', marginRight: -SPACING.sm },
});

export default FormIntegerField;
