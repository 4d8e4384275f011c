import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';
import type { DatePickerProps } from '../../app/src/device/Device';

const patterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker({ mode, value, onChange, onClose }: DatePickerProps): ReactNode {
  return (
    <input
      autoFocus
      type={mode}
      defaultValue={format(value, patterns[mode])}
      onBlur={onClose}
      onChange={({ target }) =>
        target.value && onChange(parse(target.value, patterns[mode], value))
      }
    />
  );
}
