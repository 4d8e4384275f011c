import { lineAmount } from '@mizan/domain/totals';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState, type ReactNode } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Amount } from '../../ui/Amount';
import { useFormat } from '../../ui/format';
import { Problem } from '../../ui/forms/FieldFrame';
import { NumberField } from '../../ui/forms/NumberField';
import { Icon } from '../../ui/Icon';
import { Column, Pair, Row } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { pricedLine, type DocumentForm } from './documentForm';
import { QuantityStepper } from './QuantityStepper';
import { strings } from './strings';

interface Props {
  index: number;
  opensPrice: boolean;
  onRemove(index: number): void;
}

/** Watches only its own line, so typing in one row renders no other. */
export const LineEditor = memo(function LineEditor({
  index,
  opensPrice,
  onRemove,
}: Props): ReactNode {
  const format = useFormat();
  const { control } = useFormContext<DocumentForm>();
  const line = useWatch({ control, name: `lines.${index}` });
  const qty = useController({ control, name: `lines.${index}.qty` });
  const problems = useFormState({ control, name: `lines.${index}` }).errors.lines?.[index];
  const [isOpen, setIsOpen] = useState(opensPrice);
  const priced = pricedLine(line);
  const showsPrice = isOpen || Boolean(problems?.unitPrice ?? problems?.discount);

  return (
    <Column gap="sm" style={styles.line}>
      <Row>
        <Column fills>
          <Text variant="strong" numberOfLines={2}>
            {line.name}
          </Text>
        </Column>
        <Amount value={lineAmount(priced)} />
      </Row>
      <Row>
        <Tappable
          aria-label={strings.changePriceOf(line.name)}
          aria-expanded={showsPrice}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.price}
        >
          <Row gap="sm">
            <Icon glyph={Pencil} size={16} color="accent" />
            <Text
              variant="caption"
              color="muted"
            >{`${format.money(line.unitPrice || 0)} / ${line.unit}`}</Text>
          </Row>
          {priced.discount > 0 && (
            <Text variant="caption" color="accent">
              {strings.discountOf(format.money(priced.discount))}
            </Text>
          )}
        </Tappable>
        <QuantityStepper
          name={line.name}
          value={qty.field.value}
          onChange={qty.field.onChange}
          onRemove={() => onRemove(index)}
        />
      </Row>
      <Problem code={problems?.qty?.message} />
      {showsPrice && (
        <Pair>
          <NumberField
            control={control}
            name={`lines.${index}.unitPrice`}
            kind="money"
            label={strings.unitPrice}
          />
          <NumberField
            control={control}
            name={`lines.${index}.discount`}
            kind="money"
            label={strings.discount}
            whenEmpty={0}
          />
        </Pair>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingVertical: space.md },
  price: { flex: 1 },
});
