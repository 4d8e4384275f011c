import type { Colleague } from '@mizan/domain/api/colleagues';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../ui/forms/FieldFrame';
import { PickerInput } from '../../ui/forms/PickerInput';
import { useColleague } from './queries';
import { UserPicker } from './UserPicker';

interface Props {
  label: string;
  value: string | null;
  placeholder?: string;
  problem?: string;
  offers?(colleague: Colleague): boolean;
  onChange(userId: string): void;
  onClear?: () => void;
}

export function UserInput({ value, offers, onChange, ...picker }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = useColleague(value);
  return (
    <>
      <PickerInput {...picker} text={chosen?.displayName} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <UserPicker
          title={picker.label}
          offers={offers}
          onPick={({ id }) => onChange(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function UserField<Values extends FieldValues>({
  control,
  name,
  ...input
}: FieldProps<Values> & Pick<Props, 'offers'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <UserInput
      {...input}
      value={field.value}
      onChange={field.onChange}
      problem={fieldState.error?.message}
    />
  );
}
