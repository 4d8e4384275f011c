import type { ReactNode } from 'react';
import { ListRow } from './lists/ListRow';
import type { Option } from './options';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactNode {
  function pick(picked: Value): void {
    onClose();
    onChange(picked);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {options.map((option) => (
        <Tappable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => pick(option.value)}
        >
          <ListRow title={option.label} isChosen={option.value === value} />
        </Tappable>
      ))}
    </Sheet>
  );
}
