import type { ExpenseInput } from '@mizan/domain/api/expenses';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceInput } from '../../ui/forms/ChoiceField';
import { FieldFrame } from '../../ui/forms/FieldFrame';
import { LabelledInput } from '../../ui/forms/TextField';
import { strings, usualCategories } from './strings';

const OTHER = strings.otherCategory;
const options = [...usualCategories, OTHER].map((name) => ({ value: name, label: name }));

/** A usual category takes one tap, and any other is typed. */
export function CategoryField(): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController<ExpenseInput, 'category'>({ name: 'category' });
  const [isTyped, setIsTyped] = useState(value !== '' && !usualCategories.includes(value));
  const problem = fieldState.error?.message;

  function choose(category: string): void {
    setIsTyped(category === OTHER);
    onChange(category);
  }

  return (
    <>
      <FieldFrame label={strings.category} problem={isTyped ? undefined : problem}>
        <ChoiceInput options={options} value={isTyped ? OTHER : value} onChange={choose} />
      </FieldFrame>
      {isTyped && (
        <LabelledInput
          label={strings.categoryName}
          value={value}
          onChangeText={onChange}
          problem={problem}
          autoFocus={value === OTHER}
          selectTextOnFocus
          endsTyping
        />
      )}
    </>
  );
}
