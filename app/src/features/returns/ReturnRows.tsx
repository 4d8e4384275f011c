import type { ReturnableDocument, ReturnableLine } from '@mizan/domain/api/returns';
import { isFoundBy } from '@mizan/domain/arabicText';
import { unreturnedQty } from '@mizan/domain/returns';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { Problem } from '../../ui/forms/FieldFrame';
import { LabelledInput } from '../../ui/forms/TextField';
import type { NumberBinding } from '../../ui/forms/useTypedNumber';
import { Column, Row } from '../../ui/layout';
import { FIRST_ROWS, LongRowGroup } from '../../ui/lists/LongRowGroup';
import { recordTitle } from '../../ui/recordTitle';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { QuantityStepper } from '../documents/QuantityStepper';
import type { ReturnForm } from './returnForm';
import { strings } from './strings';

export function ReturnRows({ original }: { original: ReturnableDocument }): ReactNode {
  const format = useFormat();
  const { control } = useFormContext<ReturnForm>();
  const { value: rows, onChange: setRows } = useController({ control, name: 'rows' }).field;
  const problems = useFormState({ control }).errors.rows;
  const [search, setSearch] = useState('');
  // What is chosen rises to the top only with a new search, so that no row moves under a finger.
  const [rowsAtSearch, setRowsAtSearch] = useState(rows);

  const found = original.lines
    .filter((line) => unreturnedQty(line) > 0)
    .map((line, index) => ({
      line,
      index,
      problem: problems?.[index]?.qty?.message,
      isOnTop: rowsAtSearch[index]?.qty !== 0,
    }))
    .filter(({ line, problem }) => problem ?? isFoundBy(search, line.name, line.sku));

  function changeSearch(text: string): void {
    setSearch(text);
    setRowsAtSearch(rows);
  }

  function changeQty(changed: number, qty: number | null): void {
    setRows(rows.map((row, index) => (index === changed ? { ...row, qty } : row)));
  }

  return (
    <Section title={recordTitle(original, format)}>
      {rows.length > FIRST_ROWS && (
        <LabelledInput label={strings.findLine} value={search} onChangeText={changeSearch} />
      )}
      <Problem code={problems?.message ?? problems?.root?.message} />
      <LongRowGroup
        items={[...found.filter((each) => each.isOnTop), ...found.filter((each) => !each.isOnTop)]}
        renderItem={({ line, index, problem }) => (
          <ReturnRow
            key={line.position}
            line={line}
            problem={problem}
            value={rows[index]?.qty}
            onChange={(qty) => changeQty(index, qty)}
          />
        )}
      />
      {search === '' && (
        <Button
          look="secondary"
          label={strings.returnAll}
          onPress={() => setRows(rows.map((row) => ({ ...row, qty: row.unreturned })))}
        />
      )}
    </Section>
  );
}

interface RowProps extends NumberBinding {
  line: ReturnableLine;
  problem: string | undefined;
}

function ReturnRow({ line, problem, value, onChange }: RowProps): ReactNode {
  const format = useFormat();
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
          value={value}
          onChange={onChange}
          max={unreturnedQty(line)}
        />
      </Row>
      <Problem code={problem} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
