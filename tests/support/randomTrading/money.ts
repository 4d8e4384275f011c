import { allocateOldestFirst } from '@mizan/domain/allocation';
import { cashAndBank, moneyMoveKinds } from '@mizan/domain/api/moneyMoves';
import { shiftDay } from '@mizan/domain/days';
import { prorate } from '@mizan/domain/money';
import { allOrPart, anyMethod } from './choices';

const reason = 'سُجّل بالخطأ';

export const moneyOperations = {
  /** A receipt or a payment, spread over the oldest debts or kept as credit. */
  settleDebts({ shop, random, customers, suppliers, branchIds, findAll }) {
    const party = random.pick([...customers, ...suppliers]);
    const amount = random.between(1, 30_000);
    const debts = findAll('open_items', `party_id = '${party.id}' and remaining > 0`);
    return shop.post('/vouchers', {
      type: party.kind === 'customer' ? 'receipt' : 'payment',
      branchId: random.pick(branchIds),
      partyId: party.id,
      amount,
      method: anyMethod(random),
      allocations: random.chance(0.7) ? allocateOldestFirst(amount, debts) : [],
    });
  },

  allocateLater({ shop, random, findAll, findAny }) {
    const credit = findAny('open_items', 'remaining < 0');
    const debts = credit
      ? findAll('open_items', `party_id = '${credit.party_id}' and remaining > 0`)
      : [];
    if (debts.length === 0) return undefined;
    const allocations = allocateOldestFirst(allOrPart(random, -credit.remaining), debts);
    return shop.post('/allocations', { creditId: credit.id, allocations });
  },

  refundCredit({ shop, random, customers, branchIds, findAny }) {
    const credit = findAny('open_items', 'remaining < 0');
    if (!credit) return undefined;
    const amount = allOrPart(random, -credit.remaining);
    return shop.post('/vouchers', {
      type: customers.some(({ id }) => id === credit.party_id) ? 'payment' : 'receipt',
      branchId: random.pick(branchIds),
      partyId: credit.party_id,
      amount,
      method: anyMethod(random),
      allocations: [{ documentId: credit.id, amount }],
    });
  },

  reverseVoucher({ shop, findAny }) {
    const voucher = findAny('vouchers', 'reversed_on is null');
    return voucher && shop.post(`/vouchers/${voucher.id}/reversal`, { reason });
  },

  spend({ shop, random, branchIds }) {
    const amount = random.between(100, 20_000);
    return shop.post('/expenses', {
      branchId: random.pick(branchIds),
      category: random.pick(['إيجار', 'كهرباء', 'صيانة']),
      amount,
      vat: random.chance(0.5) ? prorate(amount, 15, 115) : 0,
      method: anyMethod(random),
    });
  },

  reverseExpense({ shop, findAny }) {
    const expense = findAny('expenses', 'reversed_on is null');
    return expense && shop.post(`/expenses/${expense.id}/reversal`, { reason });
  },

  moveMoney({ shop, random, branchIds, today }) {
    const kind = random.pick(moneyMoveKinds);
    return shop.post('/money-moves', {
      kind,
      branchId: random.pick(branchIds),
      account: random.pick(cashAndBank),
      amount: random.between(1000, 50_000),
      fee: kind === 'cardSettlement' ? random.between(0, 999) : 0,
      date: shiftDay(today(), -random.between(0, 20)),
    });
  },

  reverseMoneyMove({ shop, findAny }) {
    const move = findAny('money_moves', 'reversed_on is null');
    return move && shop.post(`/money-moves/${move.id}/reversal`, { reason });
  },

  setOpeningBalance({ shop, random, customers, suppliers, branchIds, today }) {
    const party = random.pick([...customers, ...suppliers]);
    return shop.post(`/parties/${party.id}/opening-balance`, {
      branchId: random.pick(branchIds),
      amount: random.between(-20_000, 50_000),
      date: shiftDay(today(), -random.between(0, 100)),
    });
  },
};
