import { dayOf, shiftDay } from '@mizan/domain/days';
import { useProfile, useToday } from '../data/profile';
import { useFormat } from './format';
import { periodWords } from './strings';

/** Words an instant, with "today" or "yesterday" in place of those dates. */
export function useRecentMoment(): (instant: string) => string {
  const format = useFormat();
  const today = useToday();
  const { timeZone } = useProfile().company;
  const dayNames = { [today]: periodWords.today, [shiftDay(today, -1)]: periodWords.yesterday };

  return (instant) => {
    const dayName = dayNames[dayOf(new Date(instant), timeZone)];
    return dayName
      ? `${dayName}، ${format.moment(instant, 'unbrokenTime')}`
      : format.moment(instant);
  };
}
