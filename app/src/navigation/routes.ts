import type { Account, EntrySource } from '@mizan/domain/accounts';
import type { BillInput } from '@mizan/domain/api/bills';
import type { Branch } from '@mizan/domain/api/branches';
import type { Figure } from '@mizan/domain/api/dashboard';
import type { DocumentQuery, TradeDocument } from '@mizan/domain/api/documents';
import type { EInvoiceState } from '@mizan/domain/api/eInvoicing';
import type { CalendarEvent } from '@mizan/domain/api/events';
import type { ExpenseInput } from '@mizan/domain/api/expenses';
import type { InvoiceInput } from '@mizan/domain/api/invoices';
import type { MoneyMoveInput } from '@mizan/domain/api/moneyMoves';
import type { PartyKind } from '@mizan/domain/api/parties';
import type { Product, ProductInput } from '@mizan/domain/api/products';
import type { ReturnableDocument } from '@mizan/domain/api/returns';
import type { StockMove } from '@mizan/domain/api/stock';
import type { Task, TaskFilter } from '@mizan/domain/api/tasks';
import type { TicketFilter } from '@mizan/domain/api/tickets';
import type { User } from '@mizan/domain/api/users';
import type { VoucherInput, VoucherType } from '@mizan/domain/api/vouchers';
import type { WebsiteConnection } from '@mizan/domain/api/websiteConnections';
import type { Day, Period } from '@mizan/domain/days';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { LocalParty } from '../data/replica/parties';

export interface DocumentFilters {
  status?: DocumentQuery['status'];
  period?: Period;
  partyId?: string;
}

export type InboxSection = 'orders' | 'messages';

export type TabRoutes = {
  Home: undefined;
  Sales: undefined;
  Inbox: { section: InboxSection } | undefined;
  Team: undefined;
  More: undefined;
};

/** Every screen, and what it is opened with. */
export type Routes = {
  SignIn: undefined;
  EnterCode: { email: string };
  CreateCompany: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Notifications: undefined;
  Outbox: undefined;

  Invoices: DocumentFilters;
  Invoice: { id: string; justSold?: { branchId: string; change: number } };
  InvoiceEditor: { initial?: Partial<InvoiceInput> };

  Bills: DocumentFilters;
  Bill: { id: string };
  BillEditor: { initial?: Partial<BillInput> };

  CreditNotes: DocumentFilters;
  CreditNote: { id: string };
  SupplierReturns: DocumentFilters;
  SupplierReturn: { id: string };
  ReturnEditor: { original: ReturnableDocument };
  VoidEditor: { original: ReturnableDocument };

  Vouchers: { type: VoucherType; period?: Period; partyId?: string };
  Voucher: { id: string };
  VoucherEditor: { initial?: Partial<VoucherInput> };
  CreditAllocation: { partyId: string; creditId: string };
  Reversal: {
    of: 'voucher' | 'expense' | 'moneyMove';
    recordId: string;
    title: string;
    amount: number;
  };

  Expenses: { period?: Period; search?: string };
  Expense: { id: string };
  ExpenseEditor: { initial?: Partial<ExpenseInput> };

  MoneyMoves: undefined;
  MoneyMove: { id: string };
  MoneyMoveEditor: { initial?: Partial<MoneyMoveInput> };

  DrawerClosings: undefined;
  DrawerClosing: { id: string };
  DrawerClosingEditor: undefined;

  Reports: undefined;
  FigureRecords: { figure: Figure; period?: Period; branchId?: string };
  Profit: { period?: Period };
  SalesByPeriod: { period?: Period };
  SalesByBranch: { period?: Period };
  SalesByProduct: { period?: Period };
  ProductSales: { product: Pick<Product, 'id' | 'name' | 'unit'>; period?: Period };
  Aging: { kind: PartyKind };
  PartyAging: { kind: PartyKind; partyId: string; asOf?: Day };
  CashFlow: { period?: Period };
  VatReturn: { period?: Period };
  StockValue: undefined;
  TrialBalance: { period?: Period };
  BalanceSheet: undefined;
  Ledger: { account: Account; source?: EntrySource; period?: Period };
  PeriodLock: undefined;

  Import: undefined;
  Products: undefined;
  Product: { id: string };
  ProductEditor: { product?: Product; initial?: Partial<ProductInput> };
  StockAdjustment: { product: Product };
  PostedAdjustment: { product: Product; move: StockMove };
  StockHistory: { product: Product };
  StockTransfers: undefined;
  StockTransfer: { id: string };
  StockTransferEditor: { product?: Product };
  LowStock: undefined;
  StockCounts: undefined;
  StockCount: { id: string };
  StockCountEditor: { branchId?: string };

  Parties: { kind: PartyKind };
  Party: { id: string };
  Statement: { partyId: string; period?: Period };
  OpeningBalance: { partyId: string };
  PartyEditor: { kind: PartyKind; party?: LocalParty; newId?: string };

  Tasks: { isMine?: boolean; status?: TaskFilter };
  Task: { id: string };
  TaskEditor: { task?: Task };
  Tickets: { status?: TicketFilter };
  Ticket: { id: string };
  TicketEditor: undefined;
  LeaveQueue: undefined;
  LeaveRequests: undefined;
  LeaveRequest: { id: string };
  LeaveEditor: undefined;
  HrActions: undefined;
  HrAction: { id: string };
  HrActionEditor: undefined;
  Calendar: { day?: Day };
  Event: { id: string };
  EventEditor: { event?: CalendarEvent; day?: Day; time?: string };

  Order: { id: string };
  MessageThread: { id: string };
  WebsiteConnections: undefined;
  WebsiteConnection: { id: string };
  WebsiteConnectionEditor: { connection?: WebsiteConnection };

  EInvoicing: { id?: string };
  PortalCode: { purpose: 'join' | 'renew' };
  EInvoices: { state?: EInvoiceState };
  EInvoiceCorrection: { document: TradeDocument };

  Appearance: undefined;
  CompanySettings: undefined;
  Branches: undefined;
  BranchEditor: { branch?: Branch };
  Users: undefined;
  User: { id: string };
  UserEditor: { user?: User };
  UserDeactivation: { user: User };
  OwnName: undefined;
  AuditLog: undefined;
  CompanyExport: undefined;
  LockSetting: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;

export const Stack = createNativeStackNavigator<Routes>();

export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}
