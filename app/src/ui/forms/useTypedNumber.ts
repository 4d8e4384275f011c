import { toShortDecimalText } from '@mizan/domain/money';
import { parseTypedNumber, type NumberProblem } from '@mizan/domain/typedNumbers';
import { useState } from 'react';
import { useFormat } from '../format';
import type { InputProps } from './Input';
import { useScanProofInput } from './useStrayScans';

export interface NumberBinding {
  /** Null while the field is empty, and NaN while its text is not a number. */
  value: number | null | undefined;
  onChange(value: number | null): void;
  /** What an empty field means, where it means something. */
  whenEmpty?: number;
}

interface Typed {
  text: string;
  value: number | null;
  problem?: NumberProblem;
}

/** Lets the user type freely, while the form holds an integer with `decimals` implied places. */
export function useTypedNumber(
  binding: NumberBinding,
  decimals: number,
  onEnter: () => void,
): { input: InputProps; problem?: NumberProblem } {
  const { value = null, onChange, whenEmpty = null } = binding;
  const format = useFormat();
  const [lastTyped, setLastTyped] = useState<Typed>();

  function read(text: string): Typed {
    if (text.trim() === '') return { text, value: whenEmpty };
    return { text, value: NaN, ...parseTypedNumber(text, decimals) };
  }

  function onChangeText(text: string): void {
    const typed = read(text);
    setLastTyped(typed);
    onChange(typed.value);
  }

  // What was typed stays on screen until something else changes the value.
  const typed = Object.is(lastTyped?.value, value) ? lastTyped : undefined;
  const written =
    value === null || value === whenEmpty || Number.isNaN(value)
      ? ''
      : format.digits(toShortDecimalText(value, decimals));

  const input = useScanProofInput({ value: typed?.text ?? written, onChangeText, onEnter });

  return {
    problem: typed?.problem,
    input: { ...input, keyboardType: 'decimal-pad', isLeftToRight: true },
  };
}
