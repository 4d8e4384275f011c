import { ONE_UNIT, QUANTITY_DECIMALS } from '@mizan/domain/money';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Problem } from '../../ui/forms/FieldFrame';
import { Input } from '../../ui/forms/Input';
import { useTypedNumber, type NumberBinding } from '../../ui/forms/useTypedNumber';
import { useColors } from '../../ui/theme';
import { fonts, radius, TAP_SIZE } from '../../ui/tokens';
import { useTextScale } from '../../ui/useTextScale';
import { strings } from './strings';

const DIGIT_WIDTH = 10;
const MOST_DIGITS_SHOWN = 9;

interface Props extends NumberBinding {
  /** The product's name, which tells a screen reader one line's buttons from another's. */
  name: string;
  /** Where the plus button stops. */
  max?: number;
  /** Without it, the minus button goes down to zero. */
  onRemove?: () => void;
}

export function QuantityStepper({
  name,
  value,
  onChange,
  max = Infinity,
  onRemove,
}: Props): ReactNode {
  const colors = useColors();
  const { input, problem } = useTypedNumber(
    { value, onChange },
    QUANTITY_DECIMALS,
    Keyboard.dismiss,
  );
  const qty = value || 0;
  const textScale = useTextScale();
  const digitCount = Math.min(input.value?.length ?? 0, MOST_DIGITS_SHOWN);
  const width = 2 * TAP_SIZE + Math.max(digitCount * DIGIT_WIDTH * textScale, TAP_SIZE);

  return (
    <View style={{ width }}>
      <View style={[styles.stepper, { backgroundColor: colors.mutedSoft }]}>
        <IconButton
          label={strings.moreOf(name)}
          glyph={Plus}
          onPress={() => onChange(Math.min(qty + ONE_UNIT, max))}
        />
        <Input
          {...input}
          returnKeyType="done"
          aria-label={strings.quantityOf(name)}
          style={styles.input}
        />
        {qty > ONE_UNIT || !onRemove ? (
          <IconButton
            label={strings.lessOf(name)}
            glyph={Minus}
            onPress={() => onChange(Math.max(qty - ONE_UNIT, 0))}
          />
        ) : (
          <IconButton
            label={strings.removeLine(name)}
            glyph={Trash}
            color="danger"
            onPress={onRemove}
          />
        )}
      </View>
      <Problem code={problem === 'notANumber' ? undefined : problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.md },
  input: { textAlign: 'center', fontFamily: fonts.bold },
});
