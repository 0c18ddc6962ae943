import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../Chip';
import type { Option, OptionValue } from './Option';

interface ChipGroupProps<Value extends OptionValue> {
  /** The accessible name. Wrap the group in a Field to show it. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice among a few options. */
const ChipGroup = <Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        role="radio"
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  // With this gap, the six western languages fit one line on a small phone.
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

export default ChipGroup;
