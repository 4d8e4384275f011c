import type { ReturnableDocument, ReturnableLine } from '@mizan/domain/api/returns';
import { unreturnedQty } from '@mizan/domain/returns';
import type { ReactNode } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { Problem } from '../../ui/forms/FieldFrame';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { recordTitle } from '../documents/naming';
import { QuantityStepper } from '../documents/QuantityStepper';
import type { ReturnForm } from './returnForm';
import { strings } from './strings';

export function ReturnRows({ original }: { original: ReturnableDocument }): ReactNode {
  const format = useFormat();
  const { setValue } = useFormContext<ReturnForm>();
  const lines = original.lines.filter((line) => unreturnedQty(line) > 0);

  function chooseAll(): void {
    for (const [index, line] of lines.entries()) {
      setValue(`rows.${index}.qty`, unreturnedQty(line), { shouldDirty: true });
    }
  }

  return (
    <Section title={recordTitle(original, format)}>
      <RowGroup>
        {lines.map((line, index) => (
          <ReturnRow key={line.position} line={line} index={index} />
        ))}
      </RowGroup>
      <RowsProblem />
      <Button look="secondary" label={strings.returnAll} onPress={chooseAll} />
    </Section>
  );
}

function ReturnRow({ line, index }: { line: ReturnableLine; index: number }): ReactNode {
  const format = useFormat();
  const { control } = useFormContext<ReturnForm>();
  const { field, fieldState } = useController({ control, name: `rows.${index}.qty` });

  return (
    <Column gap="sm" style={styles.row}>
      <Text variant="strong" numberOfLines={2}>
        {line.name}
      </Text>
      <Row>
        <Column fills>
          <Text variant="caption" color="muted">
            {strings.upTo(format.quantity(unreturnedQty(line)), line.unit)}
          </Text>
        </Column>
        <QuantityStepper
          name={line.name}
          value={field.value}
          onChange={field.onChange}
          max={unreturnedQty(line)}
        />
      </Row>
      <Problem code={fieldState.error?.message} />
    </Column>
  );
}

function RowsProblem(): ReactNode {
  const { errors } = useFormState<ReturnForm>({ name: 'rows' });
  return <Problem code={errors.rows?.message ?? errors.rows?.root?.message} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
