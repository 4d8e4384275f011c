import { QUANTITY_DECIMALS, RATE_DECIMALS } from '@mizan/domain/money';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useFormat } from '../format';
import type { FieldProps } from './FieldFrame';
import { LabelledInput, leaveField, type LabelledInputProps } from './TextField';
import { useTypedNumber, type NumberBinding } from './useTypedNumber';

interface Look extends Pick<
  LabelledInputProps,
  'label' | 'hint' | 'problem' | 'autoFocus' | 'ref' | 'end' | 'endsTyping'
> {
  kind: 'money' | 'quantity' | 'rate';
  whenEmpty?: number;
}

export function NumberInput({
  kind,
  value,
  onChange,
  whenEmpty,
  problem,
  ...look
}: Look & NumberBinding): ReactNode {
  const format = useFormat();
  const { decimals, suffix } = {
    money: { decimals: format.moneyDecimals, suffix: format.currencySymbol },
    quantity: { decimals: QUANTITY_DECIMALS, suffix: undefined },
    rate: { decimals: RATE_DECIMALS, suffix: '٪' },
  }[kind];
  const typed = useTypedNumber({ value, onChange, whenEmpty }, decimals, () =>
    leaveField(look.endsTyping),
  );

  return (
    <LabelledInput {...look} {...typed.input} suffix={suffix} problem={typed.problem ?? problem} />
  );
}

export function NumberField<Values extends FieldValues>({
  control,
  name,
  ...look
}: FieldProps<Values> & Look): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <NumberInput
      {...look}
      ref={ref}
      value={value}
      onChange={onChange}
      problem={fieldState.error?.message}
    />
  );
}
