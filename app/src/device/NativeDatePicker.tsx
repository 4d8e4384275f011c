import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from './Device';

/** Opens in place. Its time wheel stays open while it turns. */
function IosPicker({ mode, value, onChange, onClose }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale="ar@calendar=gregorian"
      onValueChange={(_event, picked) => {
        if (mode === 'date') onClose();
        onChange(picked);
      }}
    />
  );
}

/** Opened once. The library's component opens it again on each render, undoing a half-made choice. */
function AndroidDialog({ mode, value, onChange, onClose }: DatePickerProps): ReactNode {
  const startingValue = useEffectEvent(() => value);
  const close = useEffectEvent((picked?: Date) => {
    onClose();
    if (picked) onChange(picked);
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: startingValue(),
      onValueChange: (_event, picked) => close(picked),
      onDismiss: () => close(),
      onError: () => close(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosPicker : AndroidDialog;
