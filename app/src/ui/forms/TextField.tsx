import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Text } from '../Text';
import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

export interface LabelledInputProps extends InputProps {
  label: string;
  hint?: string;
  problem?: string;
  suffix?: string;
  /** A button inside the field. */
  end?: ReactNode;
  /** Where what follows is tapped, not typed: the return key closes the keyboard. */
  endsTyping?: boolean;
}

export function leaveField(endsTyping: boolean | undefined): void {
  if (endsTyping) Keyboard.dismiss();
  else KeyboardController.setFocusTo('next');
}

export function LabelledInput({
  label,
  hint,
  problem,
  suffix,
  end,
  endsTyping,
  ...input
}: LabelledInputProps): ReactNode {
  const [hasFocus, setHasFocus] = useState(false);
  const returnKey: InputProps = {
    returnKeyType: endsTyping ? 'done' : 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => leaveField(endsTyping),
  };

  return (
    <FieldFrame label={label} hint={hint} problem={problem}>
      <FieldBox hasProblem={problem !== undefined} hasFocus={hasFocus}>
        <Input
          aria-label={label}
          {...(!input.multiline && returnKey)}
          {...input}
          onFocus={(event) => {
            setHasFocus(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setHasFocus(false);
            input.onBlur?.(event);
          }}
        />
        {suffix && (
          <Text variant="caption" color="muted">
            {suffix}
          </Text>
        )}
        {end}
      </FieldBox>
    </FieldFrame>
  );
}

const kinds = {
  text: {},
  note: { multiline: true },
  code: { isLeftToRight: true, autoCapitalize: 'characters', autoCorrect: false },
  digits: { isLeftToRight: true, keyboardType: 'number-pad' },
  phone: { isLeftToRight: true, keyboardType: 'phone-pad' },
  email: {
    isLeftToRight: true,
    keyboardType: 'email-address',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
} satisfies Record<string, InputProps>;

interface Props<Values extends FieldValues> extends FieldProps<Values>, LabelledInputProps {
  kind?: keyof typeof kinds;
  /** Makes an empty field null, for values that may be missing but not blank. */
  isNullable?: boolean;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  kind = 'text',
  isNullable,
  ...input
}: Props<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <LabelledInput
      {...kinds[kind]}
      {...input}
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => onChange(isNullable && text === '' ? null : text)}
      onBlur={onBlur}
      problem={fieldState.error?.message}
    />
  );
}
