import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import AndroidDateTimePicker from '../../src/native/AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPicker() {
  return (
    <AndroidDateTimePicker
      mode="date"
      title="Date"
      value={new Date(2026, 7, 15)}
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />
  );
}

test('a render of the form does not reset the open Android dialog', () => {
  const { rerender } = render(createPicker());

  rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
