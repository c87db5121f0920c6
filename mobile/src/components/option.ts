export type OptionValue = string | number;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  isLocked?: boolean;
}

export function describeOption({ label, isLocked }: Option<OptionValue>): string {
  return isLocked ? `${label}, locked` : label;
}
