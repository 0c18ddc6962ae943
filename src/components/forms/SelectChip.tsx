import { type ReactNode, useState } from 'react';
import Chip from '../Chip';
import type { Option, OptionValue } from './Option';
import OptionSheet from './OptionSheet';

interface SelectChipProps<Value extends OptionValue> {
  /** The sheet's title, and the chip's text while `value` is null. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** A shorter text for the chip than the selected option's label. */
  valueLabel?: string;
  isHighlighted?: boolean;
}

/** A chip that shows the current choice and opens an OptionSheet. */
const SelectChip = <Value extends OptionValue>({
  label,
  valueLabel,
  isHighlighted,
  ...choiceProps
}: SelectChipProps<Value>): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const { options, value } = choiceProps;
  const selectedLabel =
    value === null
      ? undefined
      : options.find(option => option.value === value)?.label;
  return (
    <>
      <Chip
        label={valueLabel ?? selectedLabel ?? label}
        accessibilityLabel={
          selectedLabel ? `${label}: ${selectedLabel}` : label
        }
        isSelected={isHighlighted}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        {...choiceProps}
      />
    </>
  );
};

export default SelectChip;
