import {
  type ComponentType,
  createContext,
  createElement,
  type ReactNode,
  useContext,
} from 'react';

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  is24Hour?: boolean;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** The entry point supplies the platform's picker. */
export const DateTimePickerContext = createContext<ComponentType<DateTimePickerProps> | undefined>(
  undefined,
);

/** Open for as long as it is mounted. */
export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const picker = useContext(DateTimePickerContext);
  if (!picker) throw new Error('DateTimePicker requires a DateTimePickerContext value');
  return createElement(picker, props);
}
