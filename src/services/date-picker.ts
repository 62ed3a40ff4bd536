import type { ReactNode } from 'react';

/** Dates are timestamps, of which only the local day counts. */
export interface DatePickerProps {
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  accentColor: string;
  locale: string;
  onChange: (value: number) => void;
  /** The button face, where the platform's picker is a dialog with no button of its own. */
  children: ReactNode;
}
