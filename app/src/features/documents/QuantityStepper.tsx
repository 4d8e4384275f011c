import { ONE_UNIT, QUANTITY_DECIMALS } from '@mizan/domain/money';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Input } from '../../ui/forms/Input';
import { useTypedNumber, type NumberBinding } from '../../ui/forms/useTypedNumber';
import { useColors } from '../../ui/theme';
import { fonts, radius } from '../../ui/tokens';
import { strings } from './strings';

interface Props extends NumberBinding {
  /** The product's name, which tells a screen reader one line's buttons from another's. */
  name: string;
  onRemove(): void;
}

export function QuantityStepper({ name, value, onChange, onRemove }: Props): ReactNode {
  const colors = useColors();
  const { input } = useTypedNumber({ value, onChange }, QUANTITY_DECIMALS);
  const qty = value || 0;

  return (
    <View style={[styles.stepper, { backgroundColor: colors.mutedSoft }]}>
      <IconButton
        label={strings.moreOf(name)}
        glyph={Plus}
        onPress={() => onChange(qty + ONE_UNIT)}
      />
      <Input {...input} aria-label={strings.quantityOf(name)} style={styles.input} />
      {qty > ONE_UNIT ? (
        <IconButton
          label={strings.lessOf(name)}
          glyph={Minus}
          onPress={() => onChange(qty - ONE_UNIT)}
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
  );
}

const styles = StyleSheet.create({
  stepper: { width: 148, flexDirection: 'row', alignItems: 'center', borderRadius: radius.md },
  input: { textAlign: 'center', fontFamily: fonts.bold },
});
