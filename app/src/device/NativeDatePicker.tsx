import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from './Device';

/** A dialog on Android. On iOS it opens in place, and its time wheel stays open while it turns. */
export function NativeDatePicker({ mode, value, onChange, onClose }: DatePickerProps): ReactNode {
  const isIos = Platform.OS === 'ios';
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';

  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={isIos ? iosDisplay : 'default'}
      locale="ar@calendar=gregorian"
      onDismiss={onClose}
      onValueChange={(_event, picked) => {
        if (!isIos || mode === 'date') onClose();
        onChange(picked);
      }}
    />
  );
}
