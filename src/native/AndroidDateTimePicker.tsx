import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePicker } from '../services/DateTimePicker';

/** Uses the imperative API: the library's component resets its dialog when a callback changes. */
const AndroidDateTimePicker: DateTimePicker = ({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
};

export default AndroidDateTimePicker;
