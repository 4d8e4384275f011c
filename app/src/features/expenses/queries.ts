import type { Expense, ExpenseInput, ExpenseQuery } from '@mizan/domain/api/expenses';
import { dayOf } from '@mizan/domain/days';
import { Refusal } from '@mizan/domain/refusals';
import { useDevice } from '../../data/phone';
import { useProfile } from '../../data/profile';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';
import { useUncached } from '../../data/useUncached';
import { useSubmit } from '../../data/writes';
import type { Bytes } from '../../device/Files';

export function useExpenses(query: ExpenseQuery): LoadingList<Expense> {
  return useServerList('/expenses', query);
}

export function useExpense(id: string): Loading<Expense> {
  return useServerRecord(`/expenses/${id}`);
}

export function useServerPhoto(url: string): Loading<Bytes> {
  return useUncached([url], async ({ api }) => (await api.download(url)).bytes);
}

export function useQueuedPhoto(id: string, photoId: ExpenseInput['photoId']): Bytes | undefined {
  return useUncached(['photo', id, photoId], ({ outbox }) => outbox.photoOf(id)).data ?? undefined;
}

type SaveExpense = (input: ExpenseInput & { id: string }, photo?: Bytes) => Promise<void>;

export function useSaveExpense(): SaveExpense {
  const device = useDevice();
  const { timeZone } = useProfile().company;
  const submit = useSubmit();

  return async ({ date, at = device.now().toISOString(), ...input }, photo) => {
    if (date && date > dayOf(device.now(), timeZone)) {
      throw new Refusal('dateAfterToday', { date: 'dateAfterToday' });
    }

    // With no date the server goes by `at`, which it corrects when the phone's clock runs ahead.
    const body = { ...input, at, date: date === dayOf(new Date(at), timeZone) ? undefined : date };
    await submit({ kind: 'expense', body, title: input.category, amount: input.amount, photo });
  };
}
