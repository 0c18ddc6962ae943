import SystemPicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import type { DateTimePicker } from '../services/DateTimePicker';

/** The iOS picker is an inline control that reports every change, so it needs a sheet and a button. */
const IosDateTimePicker: DateTimePicker = ({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}) => {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet title={title} isVisible onClose={onCancel}>
      <SystemPicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(selectedDate)}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

export default IosDateTimePicker;
