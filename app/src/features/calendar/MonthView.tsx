import { shiftToMonth, weeksOfMonth } from '@mizan/domain/calendar';
import type { Day } from '@mizan/domain/days';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { List } from '../../ui/lists/List';
import { DayGrid } from './DayGrid';
import { EventRow } from './EventRow';
import { Pager } from './Pager';
import { useEventsOn } from './queries';
import { strings } from './strings';

/** The month, and under it the chosen day's events. */
export function MonthView({ day, onChoose }: { day: Day; onChoose(day: Day): void }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <List
      from={useEventsOn(day)}
      header={
        <>
          <Pager
            day={day}
            back={{ label: strings.previousMonth, onPress: () => onChoose(shiftToMonth(day, -1)) }}
            forward={{ label: strings.nextMonth, onPress: () => onChoose(shiftToMonth(day, 1)) }}
          />
          <DayGrid weeks={weeksOfMonth(day)} chosenDay={day} onChoose={onChoose} />
        </>
      }
      empty={{
        glyph: CalendarDays,
        title: strings.empty,
        hint: strings.emptyHint,
        nextStep: {
          label: strings.newEvent,
          glyph: Plus,
          onPress: () => navigation.navigate('EventEditor', { day }),
        },
      }}
      renderItem={(event) => <EventRow event={event} namesDay={false} />}
    />
  );
}
