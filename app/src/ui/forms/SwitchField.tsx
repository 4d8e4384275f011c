import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, Switch } from 'react-native';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { useColors } from '../theme';
import { TAP_SIZE } from '../tokens';
import type { FieldProps } from './FieldFrame';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchInput({ label, hint, value, onChange, isDisabled }: Props): ReactNode {
  const colors = useColors();
  return (
    <Row style={styles.row}>
      <Column fills>
        <Text color={isDisabled ? 'muted' : 'text'}>{label}</Text>
        {hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ true: colors.accent, false: colors.outline }}
        thumbColor={colors.onHero}
      />
    </Row>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...look
}: FieldProps<Values> & { hint?: string }): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchInput {...look} value={field.value ?? false} onChange={field.onChange} />;
}

const styles = StyleSheet.create({
  row: { minHeight: TAP_SIZE },
});
