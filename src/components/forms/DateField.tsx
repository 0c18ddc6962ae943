import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { type FC, useState } from 'react';
import { toCalendarDate } from '../../domain/calendar';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { FieldProps } from './Field';
import PickerField from './PickerField';

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`. */
  value: string;
  onChange(value: string): void;
}

/** Picks a calendar date up to today. */
const DateField: FC<DateFieldProps> = ({ value, onChange, ...fieldProps }) => {
  const { DateTimePicker } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  const handleConfirm = (date: Date): void => {
    setIsOpen(false);
    onChange(toCalendarDate(date));
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={formatter.formatFullDate(value)}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={fieldProps.label}
          value={parseISO(value)}
          maximumDate={endOfDay(parseISO(today))}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DateField;
