import type { Day } from '@mizan/domain/days';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useDevice } from '../../data/phone';
import { useToday } from '../../data/profile';
import { useFormat } from '../format';
import type { FieldProps } from './FieldFrame';
import { PickerInput } from './PickerInput';

interface Props {
  label: string;
  value: Day | null | undefined;
  onChange(day: Day): void;
  onClear?: () => void;
  problem?: string;
}

export function DayInput({ value, onChange, ...picker }: Props): ReactNode {
  const { DatePicker } = useDevice();
  const format = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerInput
        {...picker}
        glyph={Calendar}
        text={value ? format.day(value) : undefined}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DatePicker
          mode="date"
          value={parseISO(value ?? today)}
          onChange={(picked) => onChange(lightFormat(picked, 'yyyy-MM-dd'))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DayField<Values extends FieldValues>({
  control,
  name,
  label,
  isNullable,
}: FieldProps<Values> & { isNullable?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DayInput
      label={label}
      value={field.value}
      onChange={field.onChange}
      onClear={isNullable ? () => field.onChange(null) : undefined}
      problem={fieldState.error?.message}
    />
  );
}
