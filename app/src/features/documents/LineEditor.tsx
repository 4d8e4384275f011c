import { lineAmount } from '@mizan/domain/totals';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Amount } from '../../ui/Amount';
import { IconButton } from '../../ui/Button';
import { useFormat } from '../../ui/format';
import { Problem } from '../../ui/forms/FieldFrame';
import { NumberInput } from '../../ui/forms/NumberField';
import { Icon } from '../../ui/Icon';
import { Column, Pair, Row } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useTextScale } from '../../ui/useTextScale';
import { pricedLine, type FormLine } from './documentForm';
import { QuantityStepper } from './QuantityStepper';
import { strings } from './strings';

const FIGURE_LETTER_WIDTH = 10;

interface Props extends FormLine {
  index: number;
  opensPrice: boolean;
  qtyProblem?: string;
  priceProblem?: string;
  discountProblem?: string;
  onChange(index: number, changes: Partial<FormLine>): void;
  onRemove(index: number): void;
}

/** Takes plain values and does not watch the form, so a change to one row renders no other. */
export const LineEditor = memo(function LineEditor({
  index,
  opensPrice,
  qtyProblem,
  priceProblem,
  discountProblem,
  onChange,
  onRemove,
  ...line
}: Props): ReactNode {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(opensPrice);
  const priced = pricedLine(line);
  const amountText = format.money(lineAmount(priced));
  // The stepper drops to a line of its own before it would cut the amount short.
  const minWidth = amountText.length * FIGURE_LETTER_WIDTH * useTextScale();
  const remove = (): void => onRemove(index);
  // A problem opens the row, which then stays open while it is being mended.
  if (!isOpen && (priceProblem ?? discountProblem)) setIsOpen(true);

  return (
    <Column gap="xs" style={styles.line}>
      <Row gap="sm" wraps style={styles.top}>
        <Tappable
          aria-label={strings.changePriceOf(line.name)}
          aria-valuetext={amountText}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={[styles.summary, { minWidth }]}
        >
          <Text variant="label" numberOfLines={2}>
            {line.name}
          </Text>
          <Row gap="sm">
            <Amount value={lineAmount(priced)} />
            <Icon glyph={Pencil} size={14} color="accent" />
          </Row>
          {priced.discount > 0 && (
            <Text variant="caption" color="accent">
              {strings.discountOf(format.money(priced.discount))}
            </Text>
          )}
        </Tappable>
        <QuantityStepper
          name={line.name}
          value={line.qty}
          onChange={(qty) => onChange(index, { qty: qty ?? NaN })}
          onRemove={isOpen ? undefined : remove}
        />
      </Row>
      <Problem code={qtyProblem} />
      {isOpen && (
        <Row gap="xs" style={styles.details}>
          <Column fills>
            <Pair>
              <NumberInput
                kind="money"
                label={strings.unitPrice}
                hint={strings.per(line.unit)}
                value={line.unitPrice}
                problem={priceProblem}
                onChange={(unitPrice) => onChange(index, { unitPrice: unitPrice ?? NaN })}
              />
              <NumberInput
                kind="money"
                label={strings.discount}
                value={line.discount}
                problem={discountProblem}
                whenEmpty={0}
                onChange={(discount) => onChange(index, { discount: discount ?? 0 })}
              />
            </Pair>
          </Column>
          <IconButton
            label={strings.removeLine(line.name)}
            glyph={Trash}
            color="danger"
            onPress={remove}
          />
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.md, paddingVertical: space.sm },
  top: { justifyContent: 'flex-end' },
  summary: { flex: 1 },
  details: { marginEnd: -space.sm },
});
