import { sourceNames } from '@mizan/domain/bookWords';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePrefetchedBestSellers } from '../features/counter/queries';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/lists/ListRow';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';
import { useColors } from '../ui/theme';
import { radius, space } from '../ui/tokens';
import { useAppNavigation } from './routes';
import { strings } from './strings';

/** The one button, on every tab, that starts a new record. */
export function CreateButton({ above }: { above: number }): ReactNode {
  const colors = useColors();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  usePrefetchedBestSellers();

  const closeAnd = (open: () => void) => (): void => {
    setIsOpen(false);
    open();
  };

  return (
    <>
      <Tappable
        aria-label={strings.create}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { bottom: above + space.lg, backgroundColor: colors.accent }]}
      >
        <Icon glyph={Plus} color="onAccent" size={28} />
      </Tappable>
      {isOpen && (
        <Sheet title={strings.create} onClose={() => setIsOpen(false)}>
          <ListRow
            glyph={ReceiptText}
            title={sourceNames.invoice}
            onPress={closeAnd(() => navigation.navigate('InvoiceEditor', {}))}
          />
          <ListRow
            glyph={ArrowDownToLine}
            title={sourceNames.receipt}
            onPress={closeAnd(() => navigation.navigate('VoucherEditor', {}))}
          />
          <ListRow
            glyph={ArrowUpFromLine}
            title={sourceNames.payment}
            onPress={closeAnd(() =>
              navigation.navigate('VoucherEditor', { initial: { type: 'payment' } }),
            )}
          />
          <ListRow
            glyph={Wallet}
            title={sourceNames.expense}
            onPress={closeAnd(() => navigation.navigate('ExpenseEditor', {}))}
          />
          <ListRow
            glyph={ShoppingCart}
            title={sourceNames.bill}
            onPress={closeAnd(() => navigation.navigate('BillEditor', {}))}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: space.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    borderRadius: radius.lg,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
});
