export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  /** A second line in an OptionSheet. */
  detail?: string;
}
