import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../AppText';
import Icon, { type IconName } from '../Icon';
import Touchable from '../Touchable';
import Field, { type FieldProps, useFieldStyles } from './Field';

interface PickerFieldProps extends FieldProps {
  valueText: string;
  icon?: IconName;
  onPress(): void;
}

/** Looks like a text field, but opens a picker. */
const PickerField: FC<PickerFieldProps> = ({
  valueText,
  icon = 'menu-down',
  onPress,
  ...fieldProps
}) => {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={onPress}
        style={[
          fieldStyles.box,
          Boolean(fieldProps.error) && fieldStyles.invalidBox,
        ]}
      >
        <AppText style={styles.value}>{valueText}</AppText>
        <Icon name={icon} size={20} />
      </Touchable>
    </Field>
  );
};

const styles = StyleSheet.create({
  value: { flex: 1, fontSize: 16 },
});

export default PickerField;
