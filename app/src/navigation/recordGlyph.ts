import type { RefType } from '@mizan/domain/api/notifications';
import Banknote from 'lucide-react-native/icons/banknote';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { Glyph } from '../ui/Icon';

const glyphs: Partial<Record<RefType, Glyph>> = {
  invoice: ReceiptText,
  product: Package,
  voucher: Banknote,
};

export function recordGlyph(refType: RefType): Glyph {
  return glyphs[refType] ?? FileText;
}
