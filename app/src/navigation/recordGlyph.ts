import type { RefType } from '@mizan/domain/api/notifications';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Award from 'lucide-react-native/icons/award';
import Banknote from 'lucide-react-native/icons/banknote';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Glyph } from '../ui/Icon';

const glyphs: Partial<Record<RefType, Glyph>> = {
  bill: ShoppingCart,
  creditNote: Undo2,
  drawerClosing: Calculator,
  event: CalendarDays,
  expense: Wallet,
  hrAction: Award,
  invoice: ReceiptText,
  leaveRequest: TreePalm,
  messageThread: MessageCircle,
  moneyMove: Banknote,
  order: ShoppingBag,
  party: Users,
  product: Package,
  stockCount: ClipboardList,
  stockTransfer: ArrowLeftRight,
  supplierReturn: Undo2,
  task: ListChecks,
  ticket: LifeBuoy,
  user: UserRound,
  voucher: Banknote,
  websiteConnection: Globe,
};

export function recordGlyph(refType: RefType): Glyph {
  return glyphs[refType] ?? FileText;
}
