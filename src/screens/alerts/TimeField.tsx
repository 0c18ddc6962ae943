import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type FC, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PickerField from '../../components/forms/PickerField';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';

// A day without a clock change, on which every time of day exists.
const REFERENCE_DATE = '2026-01-15';

interface TimeFieldProps {
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange(value: string): void;
}

const TimeField: FC<TimeFieldProps> = ({ label, value, onChange }) => {
  const { DateTimePicker } = useServices();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const time = parseISO(`${REFERENCE_DATE}T${value}`);

  const handleConfirm = (pickedTime: Date): void => {
    setIsOpen(false);
    onChange(lightFormat(pickedTime, 'HH:mm'));
  };

  return (
    <View style={styles.field}>
      <PickerField
        label={label}
        valueText={formatter.formatTime(time)}
        icon="clock-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          value={time}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
});

export default TimeField;
