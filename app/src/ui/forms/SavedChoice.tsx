import type { ReactNode } from 'react';
import { Banner } from '../Banner';
import type { Option } from '../options';
import { useAction } from '../useAction';
import { ChoiceInput } from './ChoiceField';
import { FieldFrame } from './FieldFrame';

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  save(value: Value): Promise<unknown>;
}

/** A choice outside a form, which is saved as soon as it is made. */
export function SavedChoice<Value>({ label, options, value, save }: Props<Value>): ReactNode {
  const { run, failure } = useAction();
  return (
    <FieldFrame label={label}>
      <ChoiceInput options={options} value={value} onChange={(chosen) => run(() => save(chosen))} />
      {failure && <Banner tone="danger" text={failure} />}
    </FieldFrame>
  );
}
