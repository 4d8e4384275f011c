import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { fieldProblemText } from '../errorText';
import { Column, Row } from '../layout';
import { SpokenText } from '../SpokenText';
import { Text } from '../Text';
import { useColors } from '../theme';
import { radius, space } from '../tokens';
import { useShownProblem } from './problemsInView';

/** What every `…Field` takes. Each `…Input` is the same control with no form behind it. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
}

interface Props {
  label: string;
  hint?: string;
  /** The code of what is wrong. */
  problem?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, problem, children }: Props): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      {hint && !problem && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
      <Problem code={problem} />
    </Column>
  );
}

export function Problem({ code }: { code: string | undefined }): ReactNode {
  return code ? <ProblemMessage code={code} /> : null;
}

function ProblemMessage({ code }: { code: string }): ReactNode {
  const ref = useShownProblem();
  return (
    <View ref={ref} collapsable={false}>
      <SpokenText variant="caption" color="danger">
        {fieldProblemText(code)}
      </SpokenText>
    </View>
  );
}

export function FieldBox({
  hasProblem,
  hasFocus,
  children,
}: {
  hasProblem: boolean;
  hasFocus?: boolean;
  children: ReactNode;
}): ReactNode {
  const colors = useColors();
  const usualColor = hasFocus ? colors.accent : colors.outline;
  const borderColor = hasProblem ? colors.danger : usualColor;
  return (
    <Row gap="sm" style={[styles.box, { borderColor, backgroundColor: colors.surface }]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, paddingHorizontal: space.md, borderWidth: 1, borderRadius: radius.md },
});
