import type { CalendarEvent } from '@mizan/domain/api/events';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { EventRow } from '../calendar/EventRow';
import { strings } from './strings';

export function NextEvents({ events }: { events: CalendarEvent[] }): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <RowGroup title={strings.nextEvents}>
      {events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
      {events.length === 0 && (
        <ListRow
          glyph={CalendarDays}
          tone="muted"
          title={strings.noEvents}
          details={[strings.noEventsHint]}
          onPress={() => navigate('Calendar', {})}
        />
      )}
    </RowGroup>
  );
}
