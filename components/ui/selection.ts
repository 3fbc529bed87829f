export interface SelectionOption<Value extends string> {
  value: Value;
  label: string;
  /** A number shown with the label unless it is 0, such as unread messages. */
  count?: number;
}

/** The props of every control that selects one of several options. */
export interface SelectionProps<Value extends string> {
  options: readonly SelectionOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
