import type { ComponentType } from 'react';

/** All dates are in the device's time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** The platform's picker. It is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
