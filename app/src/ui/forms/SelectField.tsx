import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '../options';
import { OptionSheet } from '../OptionSheet';
import type { FieldProps } from './FieldFrame';
import { PickerInput } from './PickerInput';

/** One of many options, picked from a sheet. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: FieldProps<Values> & { options: Option<unknown>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === field.value);

  return (
    <>
      <PickerInput
        label={label}
        text={chosen?.label}
        problem={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
