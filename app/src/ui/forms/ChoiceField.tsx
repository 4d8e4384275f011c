import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Row } from '../layout';
import type { Option } from '../options';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useColors } from '../theme';
import { radius, space } from '../tokens';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChoicesProps<Value> {
  role: 'radio' | 'checkbox';
  options: Option<Value>[];
  isChosen(value: Value): boolean;
  onPress(value: Value): void;
}

function Choices<Value>({ role, options, isChosen, onPress }: ChoicesProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Row gap="xs" wraps>
      {options.map(({ value, label }) => (
        <Tappable
          key={String(value)}
          role={role}
          aria-checked={isChosen(value)}
          onPress={() => onPress(value)}
          style={[
            styles.choice,
            isChosen(value)
              ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
              : { backgroundColor: colors.surface, borderColor: colors.divider },
          ]}
        >
          <Text variant="label" color={isChosen(value) ? 'accent' : 'text'} isCentered>
            {label}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

interface InputProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** One of a few options, all in sight. */
export function ChoiceInput<Value>({ options, value, onChange }: InputProps<Value>): ReactNode {
  return (
    <Choices
      role="radio"
      options={options}
      isChosen={(each) => each === value}
      onPress={onChange}
    />
  );
}

type Props<Values extends FieldValues> = FieldProps<Values> & {
  options: Option<unknown>[];
  hint?: string;
};

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frame
}: Props<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frame} problem={fieldState.error?.message}>
      <ChoiceInput options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function MultiChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frame
}: Props<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const chosen: unknown[] = field.value;

  function toggle(value: unknown): void {
    field.onChange(
      chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value],
    );
  }

  return (
    <FieldFrame {...frame} problem={fieldState.error?.message}>
      <Choices
        role="checkbox"
        options={options}
        isChosen={(value) => chosen.includes(value)}
        onPress={toggle}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  choice: {
    maxWidth: '100%',
    flexGrow: 1,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
