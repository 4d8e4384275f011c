import { useRoute } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Amount } from '../../ui/Amount';
import { Button } from '../../ui/Button';
import { useFormat } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { strings as documentStrings } from '../documents/strings';
import { strings } from './strings';

/** On an invoice that was sold a moment ago: the change to hand back, and the next sale. */
export function AfterSale({ isUnpaid }: { isUnpaid?: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const colors = useColors();
  const format = useFormat();
  const { justSold } = useRoute<ScreenProps<'Invoice'>['route']>().params;
  if (!justSold) return null;
  const { branchId, change } = justSold;

  return (
    <>
      {change > 0 && (
        <Row
          wraps
          accessible
          aria-label={documentStrings.change}
          aria-valuetext={format.money(change)}
          style={[styles.change, { backgroundColor: colors.accentSoft }]}
        >
          <Text variant="strong" color="accent">
            {documentStrings.change}
          </Text>
          <Amount value={change} variant="hero" color="accent" />
        </Row>
      )}
      <Button
        look={isUnpaid ? 'secondary' : 'primary'}
        glyph={Plus}
        label={strings.nextSale}
        onPress={() => navigation.replace('InvoiceEditor', { initial: { branchId } })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  change: {
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
});
